import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { settled } from '@/dev/harness/settled';

const SMALLEST_TARGET = 48;
const TARGET_ROLES = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'menuitem', 'option'];
const TARGETS = ['button', 'a[href]', 'input', 'textarea', ...TARGET_ROLES.map((role) => `[role=${role}]`)];

async function axeProblems(page: Page) {
  // Legacy mode checks the page in place; the default opens a second page to merge frames, and there are none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

function layoutProblems(page: Page) {
  return page.evaluate(
    ({ targets, smallest }) => {
      const problems: string[] = [];
      if (document.documentElement.scrollWidth > innerWidth) problems.push('The page scrolls sideways.');

      for (const element of document.body.querySelectorAll(':not([aria-hidden=true] *, [inert] *)')) {
        const isTarget = element.matches(targets) && element.ariaHidden !== 'true';
        const hasText = [...element.childNodes].some((node) => node instanceof Text && node.data.trim());
        if (!isTarget && (!hasText || getComputedStyle(element).display === 'inline')) continue;
        if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;

        const { left, right, width, height } = element.getBoundingClientRect();
        const name = `"${(element.ariaLabel ?? element.textContent).slice(0, 60)}"`;
        if (isTarget && Math.round(Math.min(width, height)) < smallest) {
          problems.push(`${name} is only ${Math.round(width)} by ${Math.round(height)}.`);
        }
        if (left > -1 && right < innerWidth + 1) continue;
        let strip = element.parentElement;
        while (strip && !/auto|scroll/.test(getComputedStyle(strip).overflowX)) strip = strip.parentElement;
        if (!strip) problems.push(`${name} runs off the side of the screen.`);
      }
      return problems;
    },
    { targets: TARGETS.join(), smallest: SMALLEST_TARGET },
  );
}

/** Fails on a serious axe violation, a target too small for a glove, or anything cut off at the side. */
export async function audit(page: Page) {
  await settled(page);
  expect.soft([...(await layoutProblems(page)), ...(await axeProblems(page))], 'screen audit').toEqual([]);
}
