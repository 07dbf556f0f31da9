import type { PickerSource } from '@/device/FilePicker';

import type { FileContent } from '../../test/fakes/createFakePicker';
import type { SharedFile } from '../../test/fakes/createFakeShareSheet';
import { createBlob, readBlobBytes } from './blobs';

const ACCEPTED_TYPES: Record<PickerSource, string> = { camera: 'image/*', photos: 'image/*,video/*', files: '' };

async function readFile(file: File): Promise<FileContent> {
  return { filename: file.name, mime: file.type || null, bytes: await readBlobBytes(file) };
}

export async function chooseFiles(source: PickerSource): Promise<FileContent[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, accept: ACCEPTED_TYPES[source], multiple: source !== 'camera' });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all(Array.from(input.files ?? [], readFile));
}

export function downloadFile({ filename, bytes }: SharedFile): void {
  const link = document.createElement('a');
  Object.assign(link, { href: URL.createObjectURL(createBlob(bytes)), download: filename });
  link.click();
  URL.revokeObjectURL(link.href);
}
