import { screen, waitFor } from '@testing-library/react-native';

import { createRequest } from '../../services/watermark/support';
import { renderApp } from '../../support/renderApp';
import { pressByLabel } from '../../support/screenActions';
import { createPages, openEditor, saveFiles } from './support';

const BOX = { x: 0.1, y: 0.2, width: 0.3, height: 0.1 };

async function saveWithCopy() {
  const { library, record } = await saveFiles(await createPages(2));
  library.fakes.system.setTime(new Date(2027, 1, 18, 12).getTime());
  const request = createRequest(record, { purpose: 'For parking', format: 'images', color: 'blue', redactions: [BOX] });
  await library.services.watermark.shareCopy(request);
  return { library, record, request };
}

test('a shared copy reopens with its purpose, options and boxes', async () => {
  const { library, record, request } = await saveWithCopy();
  const app = await renderApp({ library, initialUrl: `/record/${record.id}` });
  await screen.findByText('Feb 18 · Images · 2 pages');
  await pressByLabel(/^Reopen “For parking”/);
  await screen.findByDisplayValue('For parking');
  const shareCopy = jest.spyOn(app.services.watermark, 'shareCopy');
  await pressByLabel('Export 2 images');
  await screen.findByText('Added to Shared copies');
  expect(shareCopy.mock.calls[0]?.[0]).toEqual({ ...request, seed: expect.any(Number) });
});

test('reopening a copy whose part was removed says so', async () => {
  const { library, record } = await saveWithCopy();
  const { drafts, watermark } = library.services;
  const draft = await drafts.openEditDraft(record.id);
  await drafts.removePart(draft.id, record.parts[0]!.id);
  await drafts.saveDraft(draft.id);
  const [copy] = await watermark.listSharedCopies(record.id);

  await openEditor(library, record, `&exportId=${copy?.id}`);
  expect(screen.getByText('1 page of that copy is no longer in this record')).toBeOnTheScreen();
  expect(screen.getByLabelText('Export image')).toBeEnabled();
});

test('a shared copy is removed after a confirmation', async () => {
  const { library, record } = await saveWithCopy();
  const app = await renderApp({ library, initialUrl: `/record/${record.id}` });
  await pressByLabel('Remove “For parking”');
  await pressByLabel('Remove');
  await waitFor(() => expect(screen.queryByText('Shared copies')).toBeNull());
  expect(await app.services.watermark.listSharedCopies(record.id)).toEqual([]);
});
