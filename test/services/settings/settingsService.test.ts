import { writeRecord } from '@/services/records/recordStore';

import { openTestLibrary } from '../../support/openTestLibrary';
import { createJpeg, createPdf } from '../../support/testFiles';

test('the data size lists each kind that takes space, archived records included', async () => {
  const library = await openTestLibrary({ isStarted: false });
  const [front, back, pdf] = [await createJpeg('Front'), await createJpeg('Back'), await createPdf(['Lease'])];
  await library.saveRecord({ title: 'Card', files: [front, back] });
  await library.saveRecord({ title: 'Lease', files: [pdf], archived: true });

  const { kinds, totalBytes } = await library.services.settings.getDataSize();
  const originalBytes = front.bytes.length + back.bytes.length + pdf.bytes.length;
  expect(kinds).toEqual([
    { kind: 'image', sizeBytes: front.bytes.length + back.bytes.length },
    { kind: 'pdf', sizeBytes: pdf.bytes.length },
    { kind: 'other', sizeBytes: totalBytes - originalBytes },
  ]);
});

test('a file that a record shares with its conflict copy counts once', async () => {
  const library = await openTestLibrary({ isStarted: false });
  const photo = await createJpeg('Front');
  const record = await library.saveRecord({ title: 'Card', files: [photo] });
  const copy = { ...record, id: 'copy', isConflictCopy: true };
  const version = { editId: 'edit', editHistory: ['edit'], updatedAt: 1, syncState: 'pending' as const };
  await library.services.context.database.runTransaction((sql) => writeRecord(sql, copy, version));

  const { kinds } = await library.services.settings.getDataSize();
  expect(kinds[0]).toEqual({ kind: 'image', sizeBytes: photo.bytes.length });
});
