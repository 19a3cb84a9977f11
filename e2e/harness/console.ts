import { expect, type Page } from '@playwright/test';
import type { Fixtures } from './test';

export async function signInToConsole(
  page: Page,
  email: string,
  readSignInCode: Fixtures['readSignInCode'],
): Promise<void> {
  await page.goto('/console');
  await page.getByLabel('Work email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Six-digit code').fill(await readSignInCode(email));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
}

export async function openSection(page: Page, name: string): Promise<void> {
  await page.getByRole('navigation', { name: 'Console' }).getByRole('link', { name }).click();
}
