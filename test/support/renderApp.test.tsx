import { openTestLibrary } from './openTestLibrary';
import { renderApp } from './renderApp';
import { createJpeg } from './testFiles';

test('a record saved before the launch is there after a relaunch', async () => {
  const library = await openTestLibrary();
  const { id } = await library.saveRecord({ title: 'Lease', files: [await createJpeg('Rent')] });
  const app = await (await renderApp({ library })).relaunch();
  expect(await app.services.records.getRecord(id)).toMatchObject({ title: 'Lease', parts: [{ isFileMissing: false }] });
});

test('the app opens at initialUrl', async () => {
  const app = await renderApp({ initialUrl: '/missing' });
  expect(app.getPathname()).toBe('/missing');
});
