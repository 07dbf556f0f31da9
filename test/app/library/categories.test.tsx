import { screen, waitFor } from '@testing-library/react-native';

import { openTestLibrary } from '../../support/openTestLibrary';
import { renderApp } from '../../support/renderApp';
import { enterText, pressByLabel, pressByText } from '../../support/screenActions';

async function renderCategories() {
  const library = await openTestLibrary();
  const record = await library.saveRecord({ title: 'Lease', category: 'Home' });
  const app = await renderApp({ library, initialUrl: '/categories' });
  await screen.findByText('1 record');
  return { app, record };
}

test('Library leads to the categories', async () => {
  const library = await openTestLibrary();
  await library.saveRecord({ title: 'Lease' });
  await renderApp({ library });
  await pressByText('Edit categories');
  expect(await screen.findByText('No categories yet')).toBeOnTheScreen();
});

test('a new category is listed with the chosen color', async () => {
  const app = await renderApp({ initialUrl: '/categories' });
  await pressByLabel('New category');
  await enterText('Name', ' Vehicle ');
  await pressByLabel('Violet');
  await pressByLabel('Create category');

  expect(await screen.findByText('0 records')).toBeOnTheScreen();
  expect(await app.services.categories.listCategories()).toMatchObject([{ name: 'Vehicle', color: 'violet' }]);
});

test.each([
  ['an existing name in another case', 'HOME', 'You already have a category named “Home”.'],
  ['a blank name', '  ', 'Enter a name.'],
  ['a name of 41 characters', 'x'.repeat(41), 'Use up to 40 characters.'],
])('%s is refused and stays in the field', async (_case, name, expectedMessage) => {
  await renderCategories();
  await pressByLabel('New category');
  await enterText('Name', name);
  await pressByLabel('Create category');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(name, { normalizer: (text) => text });
});

test('renaming and recoloring a category changes it on its records', async () => {
  const { app, record } = await renderCategories();
  await pressByText('Home');
  await enterText('Name', 'Flat');
  await pressByLabel('Rose');
  await pressByLabel('Save category');

  await screen.findByText('Flat');
  expect((await app.services.records.getRecord(record.id))?.category).toMatchObject({ name: 'Flat', color: 'rose' });
});

test('deleting a category asks first and keeps its records', async () => {
  const { app, record } = await renderCategories();
  await pressByLabel('Delete Home');
  await screen.findByText('Its record stays in your library, without a category.');
  await pressByLabel('Delete');

  await screen.findByText('No categories yet');
  expect(await app.services.records.getRecord(record.id)).toMatchObject({ title: 'Lease', category: null });
});

test('closing the sheet with a typed name asks before discarding it', async () => {
  await renderApp({ initialUrl: '/categories' });
  await pressByLabel('New category');
  await enterText('Name', 'Vehicle');
  await screen.findByText('7/40');
  await pressByLabel('Cancel');
  await pressByLabel('Discard');
  await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
});
