import type { Locator } from '@playwright/test';

import type { Phone } from '.';

export function getRadio(phone: Phone, name: string | RegExp): Locator {
  return phone.page.getByRole('radio', { name, exact: true });
}

export function getHeading(phone: Phone, name: string): Locator {
  return phone.page.getByRole('heading', { name });
}

/** The frontmost search box: a sheet's elements come last in the document. */
export function getSearchBox(phone: Phone): Locator {
  return phone.page.getByRole('searchbox').last();
}

/** The `FigureTile` labelled `name`. */
export function getFigure(phone: Phone, name: string | RegExp): Locator {
  return phone.page.getByRole('group', { name, exact: true });
}

/** The `ResultsBox` line that starts with `label`. */
export function getResultLine(phone: Phone, label: string): Locator {
  return phone.page.getByRole('listitem').filter({ hasText: new RegExp(`^${label}`) });
}
