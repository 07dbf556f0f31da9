import type { FileContent } from '../fakes/createFakePicker';
import type { TestLibrary } from './openTestLibrary';

/** Creates a titled draft of a new record from picked files. */
export async function createDraft({ services, fakes }: TestLibrary, files: FileContent[] = [], title = 'Lease') {
  const { id } = await services.drafts.createDraft('new');
  await services.drafts.updateFields(id, { title });
  fakes.picker.enqueueResult(files);
  const errors = await services.drafts.pickParts(id, 'files');
  return { id, errors, parts: (await services.drafts.getDraft(id))?.parts ?? [] };
}
