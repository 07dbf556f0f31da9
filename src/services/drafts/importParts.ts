import dayjs from 'dayjs';
import mime from 'mime';

import type { PickedFile } from '@/device/FilePicker';
import { t } from '@/i18n';
import { shortenFilename } from '@/utils/filename';
import { logError } from '@/utils/logError';

import { copyWithProgress, type CopyProgress } from '../files/copyWithProgress';
import { getDeclaredMime, getPartKind, readSignatureMime } from '../files/fileType';
import { getDraftPath } from '../files/libraryFiles';
import { assertFileFits } from '../files/storageLimits';
import { createPartPreview, NO_PREVIEW } from '../imaging/partPreview';
import { MAX_PART_COUNT } from '../records/recordStore';
import type { PartFile } from '../records/types';
import type { ServiceContext } from '../ServiceContext';
import { ServiceError } from '../ServiceError';
import { changeDraft, requireDraft } from './changeDraft';

export interface ImportOptions {
  onProgress?(progress: CopyProgress): void;
  /** The part whose position the imported file takes. */
  replacedPartId?: string;
}

function getFilename({ adapters }: ServiceContext, file: PickedFile): string {
  if (file.filename) return shortenFilename(file.filename);
  const declaredMime = getDeclaredMime(file.mime, null);
  const time = dayjs(adapters.system.getTime()).format('YYYY-MM-DD HH.mm.ss');
  const stem = t(getPartKind(declaredMime) === 'video' ? 'partNames.video' : 'partNames.photo', { time });
  return `${stem}.${mime.getExtension(declaredMime) ?? 'bin'}`;
}

/** Copies `file` into the drafts directory. On failure it leaves nothing there. */
async function copyIntoDrafts(
  context: ServiceContext,
  file: PickedFile,
  filename: string,
  onProgress: (fraction: number) => void,
): Promise<PartFile> {
  const { files, system } = context.adapters;
  const sizeBytes = await files.getFileSize(file.uri).catch((cause: unknown) => {
    throw new ServiceError('fileUnreadable', { filename }, { cause });
  });
  if (sizeBytes === null) throw new ServiceError('fileUnreadable', { filename });
  await assertFileFits(files, { filename, sizeBytes });

  const id = system.createUuid();
  const targetUri = context.libraryFiles.getUri(`drafts/${id}.partial`);
  try {
    await copyWithProgress(files, { sourceUri: file.uri, targetUri, sizeBytes }, onProgress);
    // An Android document provider may report 0 for a size that it does not know.
    const copiedBytes = (await files.getFileSize(targetUri)) ?? 0;
    if (copiedBytes < sizeBytes) throw new ServiceError('copyFailed', { filename });
    if (copiedBytes > sizeBytes) await assertFileFits(files, { filename, sizeBytes: copiedBytes });

    const declaredMime = getDeclaredMime(file.mime, file.filename);
    // Text can begin with any signature.
    const signatureMime = getPartKind(declaredMime) === 'text' ? undefined : await readSignatureMime(files, targetUri);
    const partMime = signatureMime ?? declaredMime;
    const sha256 = await files.computeSha256(targetUri);
    const localPath = getDraftPath({ id, mime: partMime });
    await files.moveFile(targetUri, context.libraryFiles.getUri(localPath));
    const kind = getPartKind(partMime);
    return { id, kind, filename, mime: partMime, sizeBytes: copiedBytes, sha256, localPath, ...NO_PREVIEW };
  } catch (cause) {
    await files.removeEntry(targetUri);
    throw cause instanceof ServiceError ? cause : new ServiceError('copyFailed', { filename }, { cause });
  }
}

/** A file without a preview can still be saved; indexing then reports why it cannot be rendered. */
async function addPreview(context: ServiceContext, draftId: string, part: PartFile): Promise<void> {
  const preview = await createPartPreview(context, part).catch((error: unknown) => {
    if (!(error instanceof ServiceError)) logError('Creating a thumbnail', error);
    return NO_PREVIEW;
  });
  if (!preview.thumbnailSize) return;
  await changeDraft(context, draftId, ({ parts }) => ({
    parts: parts.map((other) => (other.id === part.id ? { ...other, ...preview } : other)),
  }));
}

/** Adds each file that is acceptable, and returns one error for each that is not. */
export async function importParts(
  context: ServiceContext,
  draftId: string,
  pickedFiles: PickedFile[],
  { onProgress, replacedPartId }: ImportOptions = {},
): Promise<ServiceError[]> {
  async function importPart(file: PickedFile, fileNumber: number): Promise<void> {
    const { parts: currentParts } = await requireDraft(context.database, draftId);
    const isReplacement = currentParts.some((part) => part.id === replacedPartId);
    if (!isReplacement && currentParts.length >= MAX_PART_COUNT) throw new ServiceError('tooManyParts');
    const filename = getFilename(context, file);
    const part = await copyIntoDrafts(context, file, filename, (fraction) =>
      onProgress?.({ filename, fileNumber, fileCount: pickedFiles.length, fraction }),
    );
    // The part is listed before it is decoded, so that it survives a crash of the decoder.
    await changeDraft(context, draftId, ({ parts }) => ({
      parts: isReplacement ? parts.map((other) => (other.id === replacedPartId ? part : other)) : [...parts, part],
    }));
    await addPreview(context, draftId, part);
  }

  // One acquisition for all files: a Save that is tapped meanwhile waits, and includes every one of them.
  return context.libraryLock.runExclusive(async () => {
    const errors: ServiceError[] = [];
    for (const [index, file] of pickedFiles.entries()) {
      try {
        await importPart(file, index + 1);
      } catch (cause) {
        const error =
          cause instanceof ServiceError
            ? cause
            : new ServiceError('copyFailed', { filename: getFilename(context, file) }, { cause });
        if (error.code !== 'tooManyParts' || errors.at(-1)?.code !== error.code) errors.push(error);
      }
      if (file.isTemporary) {
        // The next launch removes what is left in the pickers' cache directories.
        await context.adapters.files.removeEntry(file.uri).catch((error) => logError('Removing a picked file', error));
      }
    }
    return errors;
  });
}
