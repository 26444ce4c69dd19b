import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { namedPorts } from '@/dev/emulators/forTests';
import { seedRanch, type Login } from '@/dev/emulators/seed';
import { startPhone, type Phone, type PhoneOptions } from '@/dev/harness/phone';
import { createDemoRanch, type DemoOptions } from '@/dev/sample/demo';
import { createDraft, type Draft, type DraftOptions } from '@/dev/sample/draft';
import { dayOf } from '@/src/records/days';

export { freshLogin } from '@/dev/emulators/seed';
export { audit } from './audit';
export { expect, type Phone };

export const today = dayOf(Date.now());

/** A new ranch with an owner and a hand. `fillResult` is whatever `fill` returns, such as ids. */
export async function seed<Result>(fill?: (draft: Draft) => Result, options?: Partial<DraftOptions>) {
  let fillResult: Result | undefined;
  const ranch = await seedRanch(namedPorts(), (crew) => {
    const draft = createDraft({ today, ...options, ...crew });
    fillResult = fill?.(draft);
    return draft;
  });
  return { ...ranch, fillResult: fillResult as Result };
}

export function seedDemo(options?: Partial<DemoOptions>, extendDraft = (draft: Draft) => draft) {
  return seedRanch(namedPorts(), (crew) =>
    extendDraft(createDemoRanch({ today, animals: 60, ...options, ...crew })),
  );
}

/** Saves the screen in light and dark, if the SHOTS setting names a directory. */
export async function shot(phone: Phone, name: string) {
  if (process.env.SHOTS) await phone.screenshots(path.join(process.env.SHOTS, name));
}

interface Fixtures {
  /** With a login, the phone is signed in and synced. Without one, it shows the sign-in screen. */
  openPhone(login?: Login, options?: PhoneOptions): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  async openPhone({ browser }, provide, testInfo) {
    const phones: Phone[] = [];
    await provide(async (login, options) => {
      const phone = await startPhone(browser, namedPorts(), options);
      phones.push(phone);
      if (login) {
        await phone.signIn(login);
        await phone.synced();
      }
      return phone;
    });

    const errors = phones.flatMap((phone) => phone.errors);
    for (const [index, phone] of phones.entries()) {
      if (testInfo.status !== testInfo.expectedStatus) {
        await phone.page.screenshot({ path: testInfo.outputPath(`phone-${index + 1}.png`) });
      }
      await phone.close();
    }
    expect(errors, 'console errors').toEqual([]);
  },
});
