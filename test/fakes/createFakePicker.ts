import type { FilePicker, PickedFile, PickerSource } from '@/device/FilePicker';
import type { FileStore } from '@/device/FileStore';

export interface FileContent {
  filename: string | null;
  mime: string | null;
  bytes: Uint8Array;
}

/** A `FileContent` arrives as the picker's temporary copy; a `PickedFile` arrives unchanged. */
export type PickableFile = FileContent | PickedFile;
type PickResult = PickableFile[] | 'denied';

export interface FakePicker extends FilePicker {
  /** Sets the result of the next pick. A pending promise keeps the picker open. */
  enqueueResult(result: PickResult | Promise<PickResult>): void;
  /** Returned once by `getInterruptedPick`. */
  interruptedFiles: PickableFile[];
  requestedSources: PickerSource[];
}

/** `pickByDefault` answers when no result is queued. Without it, the user cancels. */
export function createFakePicker(
  files: FileStore,
  pickByDefault: (source: PickerSource) => Promise<PickResult> = async () => [],
): FakePicker {
  const results: (PickResult | Promise<PickResult>)[] = [];
  let copyCount = 0;

  async function stageFile(file: PickableFile, source: PickerSource): Promise<PickedFile> {
    if ('uri' in file) return file;
    const directoryUri = `${files.cacheUri}/${source === 'files' ? 'DocumentPicker' : 'ImagePicker'}`;
    const uri = `${directoryUri}/${Date.now()}-${++copyCount}`;
    await files.createDirectory(directoryUri);
    await files.writeBytes(uri, file.bytes);
    return { uri, filename: source === 'camera' ? null : file.filename, mime: file.mime, isTemporary: true };
  }

  const picker: FakePicker = {
    interruptedFiles: [],
    requestedSources: [],
    enqueueResult: (result) => void results.push(result),
    async pickFiles(source) {
      picker.requestedSources.push(source);
      const result = await (results.shift() ?? pickByDefault(source));
      return result === 'denied' ? result : Promise.all(result.map((file) => stageFile(file, source)));
    },
    getInterruptedPick: () => Promise.all(picker.interruptedFiles.splice(0).map((file) => stageFile(file, 'camera'))),
  };
  return picker;
}
