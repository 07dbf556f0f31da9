import { expect, test } from '../support/fixtures';

test('lock', async ({ app, page, capture }) => {
  await app.open({ url: '/settings' });
  await app.evaluate(({ fakes }) => void (fakes.authenticator.isPasscodeSet = false));
  await app.evaluate(({ fakes }) => fakes.system.setAppState('active'));
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByText('Set a passcode first')).toBeVisible();
  await capture('lock-needs-passcode');
  await page.getByRole('button', { name: 'Close' }).click();

  await app.evaluate(({ fakes }) => void (fakes.authenticator.isPasscodeSet = true));
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();

  await app.evaluate(({ fakes }) => fakes.system.setAppState('background'));
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeHidden();
  await capture('lock-cover');

  await app.evaluate(({ fakes }) => {
    fakes.authenticator.result = 'failed';
    fakes.system.advanceTime(120_000);
    fakes.system.setAppState('inactive');
  });
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
  await capture('lock-locked');

  await app.evaluate(({ fakes }) => fakes.system.setAppState('active'));
  await expect(page.getByText('Couldn’t confirm it’s you')).toBeVisible();
  await capture('lock-failed');

  await app.evaluate(({ fakes }) => void (fakes.authenticator.isPasscodeSet = false));
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No passcode set')).toBeVisible();
  await capture('lock-no-passcode');

  await app.evaluate(({ fakes, services }) => {
    fakes.authenticator.isPasscodeSet = true;
    fakes.authenticator.result = new Promise(() => {});
    void services.lock.unlock('Unlock Sheaf');
  });
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeDisabled();
  await capture('lock-prompting');
});
