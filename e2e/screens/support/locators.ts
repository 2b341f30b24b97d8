import type { Page } from '@playwright/test';

type Name = string | RegExp;

/** Short forms of the role queries that every screen test uses. A string matches exactly. */
export function createLocators(page: Page) {
  const queryRole = (role: Parameters<Page['getByRole']>[0]) => (name?: Name) =>
    page.getByRole(role, { name, exact: true });
  return {
    getAlert: () => page.getByRole('alert').last(),
    getButton: (name: Name) => queryRole('button')(name).last(),
    getDialog: () => page.getByRole('alertdialog'),
    getField: queryRole('textbox'),
    getHeading: queryRole('heading'),
    getTab: queryRole('tab'),
    getText: (text: Name) => page.getByText(text).filter({ visible: true }).last(),
  };
}
