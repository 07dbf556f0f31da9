import { expect, test } from '../support/fixtures';

test('recovery', async ({ app, page, capture, problems }) => {
  await app.open({
    waitsForStart: false,
    beforeLaunch: ({ adapters }) => {
      adapters.openSqlite = () => Promise.reject(new Error('SQLITE_CORRUPT'));
    },
  });
  await expect(page.getByText('Couldn’t open your library')).toBeVisible();
  await capture('startup-recovery');
  expect(problems.splice(0)).toHaveLength(1);
});

test('unknown link and render error', async ({ app, page, capture, problems }) => {
  await app.open({ url: '/unknown' });
  await expect(page.getByText('Nothing here')).toBeVisible();
  await capture('startup-unknown-link');

  await app.evaluate(({ services }) => {
    services.records.getRecord = async () => ({ parts: null }) as never;
  });
  await app.navigate('/record/damaged');
  await expect(page.getByText('This screen couldn’t be shown', { exact: false })).toBeVisible();
  await capture('startup-render-error');
  expect(problems.splice(0)).not.toEqual([]);
});
