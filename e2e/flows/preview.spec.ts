import { expect, test } from '../support/fixtures';

test('a fresh start is empty, and a saved record survives a reload', async ({ app }) => {
  await app.open();
  expect(await app.evaluate(({ services }) => services.library.getUsage())).toMatchObject({ activeCount: 0 });

  const { id } = await app.evaluate(async (sheaf) => {
    const files = await Promise.all(['passport-page.jpg', 'lease-3-pages.pdf'].map(sheaf.readSpecimen));
    return sheaf.saveRecord({ title: 'Passport and lease', files });
  });
  await app.relaunch();

  const record = await app.evaluate(({ services }, recordId) => services.records.getRecord(recordId), id);
  expect(record?.parts).toMatchObject([
    { kind: 'image', isFileMissing: false, thumbnail: { width: expect.any(Number) } },
    { kind: 'pdf', isFileMissing: false, pageCount: 3 },
  ]);
});
