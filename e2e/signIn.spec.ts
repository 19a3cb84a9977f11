import type { Page } from '@playwright/test';
import { expect, test } from './harness/test';

async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Work email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

async function openProvider(page: Page): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue with social sign-on' }).click();
  return popup;
}

async function signOnAs(page: Page, email: string): Promise<void> {
  const provider = await openProvider(page);
  await provider.getByLabel('Another email').fill(email);
  await provider.getByRole('button', { name: 'Continue' }).click();
}

test('acceptance check 1: the emailed code leads to the permitted sites only', async ({
  createWarehouse,
  openDevice,
  readSignInCode,
}) => {
  const { buyer } = await createWarehouse({
    site: { name: 'Ashburn Campus' },
    otherSites: [
      { site: { name: 'Dallas North' } },
      { site: { name: 'Reno West' }, isPermitted: false },
    ],
  });
  const { page } = await openDevice();

  await requestCode(page, buyer.email);
  await page.getByLabel('6-digit code').fill(await readSignInCode(buyer.email));

  await expect(page.getByRole('button', { name: 'Ashburn Campus' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Dallas North' })).toBeVisible();
  await expect(page.getByText('Reno West')).toHaveCount(0);
});

test('an email without an account is refused', async ({ openDevice }) => {
  const { page } = await openDevice();

  await requestCode(page, 'nobody@example.com');

  await expect(page.getByRole('alert')).toContainText(
    'No account for this email; contact your administrator.',
  );
});

test('a wrong code says how many tries are left', async ({
  createWarehouse,
  openDevice,
  readSignInCode,
}) => {
  const { buyer } = await createWarehouse();
  const { page } = await openDevice();
  await requestCode(page, buyer.email);
  const wrongCode = (await readSignInCode(buyer.email)) === '000000' ? '111111' : '000000';

  await page.getByLabel('6-digit code').fill(wrongCode);

  await expect(page.getByRole('alert')).toContainText('4 tries left.');
});

test('social sign-on signs in a provisioned user', async ({ createWarehouse, openDevice }) => {
  const { buyer, site } = await createWarehouse();
  const { page } = await openDevice();

  await signOnAs(page, buyer.email);

  await expect(page.getByRole('button', { name: site.name })).toBeVisible();
});

test('social sign-on refuses an email without an account', async ({ openDevice }) => {
  const { page } = await openDevice();

  await signOnAs(page, 'visitor@example.com');

  await expect(page.getByRole('alert')).toContainText('No account for this email');
});

test('social sign-on refuses an unverified email', async ({ openDevice }) => {
  const { page } = await openDevice();

  await signOnAs(page, 'unverified@example.com');

  await expect(page.getByRole('alert')).toContainText(/verif/);
});

test('social sign-on can be cancelled at the provider', async ({ openDevice }) => {
  const { page } = await openDevice();
  const provider = await openProvider(page);

  await provider.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('alert')).toContainText('cancelled');
});

test('signing out lasts through a restart', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse();
  const device = await openDevice({ user: buyer });
  await device.navigate('Settings');
  await device.page.getByRole('button', { name: 'Sign out' }).click();
  await device.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(device.page.getByLabel('Work email')).toBeVisible();

  await device.restart();

  await expect(device.page.getByLabel('Work email')).toBeVisible();
});
