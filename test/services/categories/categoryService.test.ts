import { openTestLibrary } from '../../support/openTestLibrary';

test.each([
  ['Home', ' HOME '],
  ['Ärzte', 'a\u0308rzte'],
  ['Straße', 'STRASSE'],
])('%s and %s are the same name', async (name, variant) => {
  const { categories } = (await openTestLibrary()).services;
  await categories.createCategory({ name, color: 'teal' });
  await expect(categories.createCategory({ name: variant, color: 'blue' })).rejects.toMatchObject({
    code: 'categoryNameTaken',
  });
});

test('a category can be renamed to another case of its own name', async () => {
  const { categories } = (await openTestLibrary()).services;
  const { id } = await categories.createCategory({ name: 'home', color: 'teal' });
  await categories.updateCategory(id, { name: 'Home', color: 'sand' });
  expect(await categories.listCategories()).toMatchObject([{ name: 'Home', color: 'sand' }]);
});

test('deleting a category keeps its records', async () => {
  const library = await openTestLibrary();
  const { id, category } = await library.saveRecord({ title: 'Lease', category: 'Home' });
  await library.services.categories.deleteCategory(category!.id);
  expect(await library.services.records.getRecord(id)).toMatchObject({ title: 'Lease', category: null });
});

test('a draft whose category was deleted saves without one', async () => {
  const { categories, drafts, records } = (await openTestLibrary()).services;
  const category = await categories.createCategory({ name: 'Home', color: 'teal' });
  const { id } = await drafts.openNewDraft();
  await drafts.updateFields(id, { title: 'Lease', categoryId: category.id });
  await categories.deleteCategory(category.id);

  await drafts.saveDraft(id);

  expect((await records.getRecord(id))?.category).toBeNull();
});

test('record counts follow archiving, a change of category and deletion', async () => {
  const library = await openTestLibrary();
  const { categories, drafts, records } = library.services;
  const lease = await library.saveRecord({ title: 'Lease', category: 'Home' });
  const bill = await library.saveRecord({ title: 'Bill', category: 'Home' });
  const passport = await library.saveRecord({ title: 'Passport', category: 'Identity', archived: true });
  await drafts.openEditDraft(lease.id);
  await drafts.updateFields(lease.id, { categoryId: passport.category!.id });
  await drafts.saveDraft(lease.id);
  await records.deleteRecord(bill.id);

  expect(await categories.listCategories()).toMatchObject([{ recordCount: 0 }, { recordCount: 2 }]);
});

test('deleting a category leaves the library’s counts unchanged', async () => {
  const library = await openTestLibrary();
  const { category } = await library.saveRecord({ title: 'Lease', category: 'Home' });
  await library.services.categories.deleteCategory(category!.id);
  expect(await library.services.library.getUsage()).toMatchObject({ activeCount: 1, archivedCount: 0 });
});
