import type { Page } from 'playwright-core';

import { tapControl } from '@/scripts/browser/device';

export async function openSheet(page: Page, name: string): Promise<void> {
  await tapControl(page, 'Characters', 'tab');
  await tapControl(page, new RegExp(`^${name},`));
}

export async function scrollToHeading(page: Page, name: string, block: ScrollLogicalPosition = 'start'): Promise<void> {
  const heading = page.getByRole('heading', { name, exact: true }).last();
  await heading.evaluate((element, position) => element.scrollIntoView({ block: position }), block);
}
