import type { Page } from '@playwright/test';

/** Waits until the screen has stopped changing, or has had ample time to. */
export async function settled(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    let stillFrames = 0;
    const changes = new MutationObserver(() => (stillFrames = 0));
    changes.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
    for (let frame = 0; frame < 120 && stillFrames++ < 8; frame++) await new Promise(requestAnimationFrame);
    changes.disconnect();
  });
}
