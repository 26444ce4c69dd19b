import { readFile } from 'node:fs/promises';
import type {
  Browser,
  BrowserContextOptions,
  ConsoleMessage,
  FileChooser,
  JSHandle,
  Locator,
  Page,
} from '@playwright/test';
import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';
import type { Fault } from '@/dev/browser/controls';
import { LOOPBACK, type EmulatorPorts } from '@/dev/emulators/project';
import type { Login } from '@/dev/emulators/seed';
import type { Signal } from './connection';
import { emulatorFor, startPhoneServer, type PhoneServer } from './phoneServer';
import { settled } from './settled';

type Permission = 'camera' | 'geolocation';
type Navigation = NavigationContainerRef<ParamListBase>;

export interface PhoneOptions extends BrowserContextOptions {
  /** The system's text size, where 2 is 200%. It defaults to the FONT_SCALE environment variable. */
  fontScale?: number;
}

/** An image that Firestore tries to load when a stream breaks. The browser is set to refuse it. */
const FIRESTORE_NETWORK_PROBE = '/images/cleardot.gif';
/** What the full SDK and Firestore Lite log when a request gets no response. */
const FIRESTORE_OFFLINE_ERROR = /Could not reach Cloud Firestore backend|HTTP error has no status/;
/** Logged when a busy emulator is slow to answer. The SDK keeps waiting. */
const FIRESTORE_SLOW_RESPONSE = "Backend didn't respond within";
const PERMISSIONS: Permission[] = ['camera', 'geolocation'];
const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  permissions: PERMISSIONS,
  geolocation: { latitude: 45.8, longitude: -108.5, accuracy: 5 },
};

/** The web build in a browser profile of its own, with a connection of its own. */
export class Phone {
  /** Uncaught exceptions and console errors, less those that a refusal or a lost signal must cause. */
  readonly errors: string[] = [];
  private hasLostSignal = false;

  constructor(
    readonly page: Page,
    private readonly server: PhoneServer,
  ) {
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() !== 'error' || this.isNetworkNoise(message)) return;
      this.errors.push(`${message.text()} (${message.location().url})`);
    });
  }

  private isNetworkNoise(message: ConsoleMessage): boolean {
    const { url } = message.location();
    if (emulatorFor(url) || url.includes(FIRESTORE_NETWORK_PROBE)) return true;
    if (message.text().includes(FIRESTORE_SLOW_RESPONSE)) return true;
    return this.hasLostSignal && FIRESTORE_OFFLINE_ERROR.test(message.text());
  }

  private async setSignal(signal: Signal, hint?: 'online' | 'offline'): Promise<void> {
    this.hasLostSignal ||= signal !== 'good';
    this.server.connection.setSignal(signal);
    if (hint) await this.page.evaluate((type) => window.dispatchEvent(new Event(type)), hint);
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(label: string | RegExp): Locator {
    return this.page.getByLabel(label, { exact: true }).and(this.inView('input, textarea'));
  }

  /** Text on the screen in front. Screens behind it stay in the page, hidden only from screen readers. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).and(this.inView('*'));
  }

  private inView(selector: string): Locator {
    return this.page.locator(`:is(${selector}):not([aria-hidden="true"] *)`).filter({ visible: true });
  }

  async signIn({ email, password }: Login): Promise<void> {
    await this.field('Email').fill(email);
    await this.field('Password').fill(password);
    await this.button('Sign in').click();
  }

  /** Needs a screen that shows the sync badge. */
  async synced(timeout = 60_000): Promise<void> {
    await this.text('Synced').first().waitFor({ timeout });
  }

  /** Airplane mode: open streams break, new requests fail, and the phone knows it. */
  cut(): Promise<void> {
    return this.setSignal('cut', 'offline');
  }

  /** One dead bar: nothing fails and nothing is answered. */
  hang(): Promise<void> {
    return this.setSignal('hung');
  }

  restore(): Promise<void> {
    return this.setSignal('good', 'online');
  }

  setRoundTrip(milliseconds: number): void {
    this.server.connection.roundTripMs = milliseconds;
  }

  /** Starts the app afresh, with its storage and its signal as they were. */
  async restart(): Promise<void> {
    await this.page.goto(`http://${LOOPBACK}:${this.server.port}`);
  }

  /** Refuses these permissions and grants the others. */
  async deny(...denied: Permission[]): Promise<void> {
    await this.page.context().clearPermissions();
    await this.page.context().grantPermissions(PERMISSIONS.filter((name) => !denied.includes(name)));
  }

  /** Makes these stand-ins fail until the next call or restart. */
  async fail(...faults: Fault[]): Promise<void> {
    await this.page.evaluate((asked) => void (window.faults = asked), faults);
  }

  /** Blocks storage calls, or only those whose key contains `keySubstring`. Returns the release function. */
  async holdStorage(keySubstring = ''): Promise<() => Promise<void>> {
    const gate = await this.page.evaluateHandle((substring) => {
      const controls = { open() {} };
      const opened = new Promise<void>((resolve) => (controls.open = resolve));
      window.storageGate = (key) => (key.includes(substring) ? opened : undefined);
      return controls;
    }, keySubstring);
    return () => gate.evaluate((controls) => controls.open());
  }

  /** Until the next restart, a new timer of at least `minDelayMs` never fires. */
  async disableTimeouts(minDelayMs: number): Promise<void> {
    await this.page.evaluate((limitMs) => {
      const setTimer = window.setTimeout.bind(window);
      Object.assign(window, {
        setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
          setTimer(delayMs < limitMs ? handler : () => {}, delayMs, ...args),
      });
    }, minDelayMs);
  }

  async pickDay(opener: Locator, day: string): Promise<void> {
    await opener.click();
    await this.page.getByLabel('Calendar date').fill(day);
    await this.button('Use this date').click();
  }

  /** Answers the document picker, the gallery or the camera. */
  async pickFile(opener: Locator, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), opener.click()]);
    await chooser.setFiles(file);
  }

  /** What a tap hands to the share sheet: a file, or text. */
  async sharedFile(opener: Locator): Promise<{ name: string; bytes: Buffer; text: string }> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), opener.click()]);
    const bytes = await readFile(await download.path());
    return { name: download.suggestedFilename(), bytes, text: bytes.toString() };
  }

  /** The pages that a tap would share as a PDF. */
  async sharedPdf(opener: Locator): Promise<Page> {
    const [view] = await Promise.all([this.page.waitForEvent('popup'), opener.click()]);
    await view.waitForLoadState();
    return view;
  }

  /** The navigation container that mounted last. */
  getNavigation(): Promise<JSHandle<Navigation>> {
    return this.page.evaluateHandle(
      () => [...(REACT_NAVIGATION_DEVTOOLS as Map<Navigation, never>).keys()].at(-1) as Navigation,
    );
  }

  /** Saves `<name>-dark.png` and `<name>-light.png`. */
  async screenshots(name: string): Promise<void> {
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await settled(this.page);
      await this.page.screenshot({ path: `${name}-${colorScheme}.png`, animations: 'disabled' });
    }
  }

  async close(): Promise<void> {
    await this.page.context().close();
    this.server.close();
  }
}

/** A phone on a blank page, until `restart` loads the app. */
export async function createPhone(
  browser: Browser,
  ports: EmulatorPorts,
  { fontScale = Number(process.env.FONT_SCALE) || undefined, ...options }: PhoneOptions = {},
): Promise<Phone> {
  const server = await startPhoneServer(ports);
  const context = await browser.newContext({ ...PHONE, ...options });
  await context.addInitScript(
    ({ port, scale }) => {
      window.emulatorPorts = { auth: port, firestore: port, functions: port };
      window.fontScale = scale;
      // React Navigation registers its containers here for developer tools. Its own WeakMap can't be listed.
      globalThis.REACT_NAVIGATION_DEVTOOLS = new Map();
    },
    { port: server.port, scale: fontScale },
  );
  return new Phone(await context.newPage(), server);
}

/** Opens the app, signed out. Call `buildWeb` first. */
export async function startPhone(...parameters: Parameters<typeof createPhone>): Promise<Phone> {
  const phone = await createPhone(...parameters);
  await phone.restart();
  return phone;
}
