import { randomUUID } from 'node:crypto';

import type { SyncContent, SyncVersion } from '@/api/syncSchemas';
import { getCopyId, mergeVersions } from '@/services/sync/mergeVersions';

import { createContent, createVersion } from '../../support/sync/createVersion';

const base = createVersion();

function createEdit(fields: Partial<SyncContent> | null, updatedAt: number, parent = base): SyncVersion {
  return { ...createVersion(fields && createContent(fields), parent), updatedAt };
}

test('a descendant replaces its ancestor without a copy', () => {
  const edit = createEdit({ title: 'New' }, 2_000);
  expect(mergeVersions(base, edit)).toEqual({ merged: edit, copy: null, differsFromServer: false });
  expect(mergeVersions(edit, base)).toEqual({ merged: edit, copy: null, differsFromServer: true });
});

test('the later of two concurrent edits wins on either side, and the other becomes a copy', () => {
  const [earlier, later] = [createEdit({ title: 'A' }, 2_000), createEdit({ title: 'B' }, 3_000)];
  for (const { merged, copy, differsFromServer } of [mergeVersions(earlier, later), mergeVersions(later, earlier)]) {
    expect(merged).toMatchObject({ editId: later.editId, content: later.content });
    expect(new Set(merged.editHistory)).toEqual(new Set([base.editId, earlier.editId, later.editId]));
    expect(differsFromServer).toBe(true);
    expect(copy).toEqual({
      id: getCopyId(base.id, earlier.editId),
      editId: earlier.editId,
      editHistory: [earlier.editId],
      updatedAt: 2_000,
      content: { ...earlier.content, isConflictCopy: true },
    });
  }
});

test('the greater editId breaks a tie', () => {
  const [first, second] = [createEdit({ title: 'A' }, 2_000), createEdit({ title: 'B' }, 2_000)];
  const greaterEditId = [first.editId, second.editId].sort()[1];
  expect(mergeVersions(first, second).merged.editId).toBe(greaterEditId);
  expect(mergeVersions(second, first).merged.editId).toBe(greaterEditId);
});

test('a tombstone wins against a later edit, which survives as a copy', () => {
  const { merged, copy } = mergeVersions(createEdit({ title: 'A' }, 3_000), createEdit(null, 2_000));
  expect([merged.content, copy?.content?.title]).toEqual([null, 'A']);
});

test('a losing tombstone leaves no copy', () => {
  expect(mergeVersions(createEdit(null, 2_000), createEdit(null, 3_000)).copy).toBeNull();
});

test('equal content leaves no copy, whatever the id, case and color of its category', () => {
  const first = createEdit({ category: { id: randomUUID(), name: 'Home', color: 'teal' } }, 2_000);
  const second = createEdit({ category: { id: randomUUID(), name: 'HOME', color: 'rose' } }, 3_000);
  expect(mergeVersions(first, second).copy).toBeNull();
});

test('a copy id is the UUIDv5 of the editId in the namespace of the record id', () => {
  // The example in RFC 9562, appendix A.4.
  expect(getCopyId('6ba7b810-9dad-11d1-80b4-00c04fd430c8', 'www.example.com')).toBe(
    '2ed6657d-e927-568b-95e1-2665a8aea6a2',
  );
});
