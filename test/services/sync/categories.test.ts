import type { CategoryFormValues } from '@/forms/categoryForm';

import type { TestLibrary } from '../../support/openTestLibrary';
import { editRecord } from '../../support/sync/editRecord';
import { listRecords, listTitles, openSyncPair, syncInOrder } from '../../support/sync/openSyncLibrary';
import { EMAIL } from '../../support/sync/signIn';

function listCategories({ services }: TestLibrary) {
  return services.categories.listCategories();
}

async function updateOnlyCategory(library: TestLibrary, values: CategoryFormValues): Promise<void> {
  const [category] = await listCategories(library);
  await library.services.categories.updateCategory(category!.id, values);
}

async function openPairWithCategory() {
  const pair = await openSyncPair();
  const lease = await pair.first.saveRecord({ title: 'Lease', category: 'Home' });
  await pair.first.saveRecord({ title: 'Bill', category: 'Home' });
  await syncInOrder(pair.first, pair.second);
  return { ...pair, lease };
}

test('categories of the same name merge, and then nothing more is pushed', async () => {
  const { server, first, second } = await openSyncPair();
  await first.saveRecord({ title: 'Lease', category: 'Home' });
  await second.services.categories.createCategory({ name: 'HOME', color: 'rose' });
  await second.saveRecord({ title: 'Bill', category: 'HOME' });
  await syncInOrder(first, second, first, second, first);
  for (const library of [first, second]) {
    expect(await listCategories(library)).toMatchObject([{ name: 'Home', color: 'teal', recordCount: 2 }]);
  }
  expect(server.getAccount(EMAIL).changeSequence).toBe(2);
});

test('a new color and spelling reach the other phone with one push per record', async () => {
  const { server, first, second } = await openPairWithCategory();
  await updateOnlyCategory(first, { name: 'HOME', color: 'rose' });
  await syncInOrder(first, second, first, second);
  expect(await listCategories(second)).toMatchObject([{ name: 'HOME', color: 'rose' }]);
  expect(server.getAccount(EMAIL).changeSequence).toBe(4);
});

test.each(['recolor', 'edit'])('a recolor and an edit both survive without a copy (%s first)', async (firstPush) => {
  const { first, second, lease } = await openPairWithCategory();
  await editRecord(second.services, lease.id, { title: 'Edited' });
  await updateOnlyCategory(first, { name: 'Home', color: 'rose' });
  await syncInOrder(firstPush === 'recolor' ? first : second, first, second, first);
  for (const library of [first, second]) {
    expect(await listTitles(library)).toEqual(['Bill', 'Edited']);
    expect(await listCategories(library)).toMatchObject([{ color: 'rose' }]);
  }
});

test('two concurrent recolors end in one color', async () => {
  const { first, second } = await openPairWithCategory();
  await updateOnlyCategory(first, { name: 'Home', color: 'rose' });
  await updateOnlyCategory(second, { name: 'Home', color: 'blue' });
  await syncInOrder(first, second, first);
  for (const library of [first, second]) expect(await listCategories(library)).toMatchObject([{ color: 'blue' }]);
});

test('a renamed category replaces the old one on the other phone', async () => {
  const { first, second } = await openPairWithCategory();
  await updateOnlyCategory(first, { name: 'House', color: 'teal' });
  await syncInOrder(first, second);
  expect(await listCategories(second)).toMatchObject([{ name: 'House', recordCount: 2 }]);
});

test('a deleted category disappears from the other phone, and its records stay', async () => {
  const { first, second, lease } = await openPairWithCategory();
  await first.services.categories.deleteCategory(lease.category!.id);
  await syncInOrder(first, second);
  expect(await listCategories(second)).toEqual([]);
  expect(await listTitles(second)).toEqual(['Bill', 'Lease']);
});

test('a rename that arrives during an edit causes no copy', async () => {
  const { first, second, lease } = await openPairWithCategory();
  await updateOnlyCategory(first, { name: 'House', color: 'teal' });
  await editRecord(second.services, lease.id, { title: 'Edited' }, async () => void (await syncInOrder(first, second)));
  expect(await listRecords(second)).toMatchObject([{ title: 'Bill' }, { id: lease.id, category: { name: 'House' } }]);
});
