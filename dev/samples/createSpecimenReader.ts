import { Asset } from 'expo-asset';
import mime from 'mime';

import type { FileContent } from '../../test/fakes/createFakePicker';

const specimenModules = require.context('../specimens', false, /\.(jpg|pdf)$/);

/** Reads dev/specimens through Metro's assets. `readBytes` receives a file URI on a phone and a URL in a browser. */
export function createSpecimenReader(
  readBytes: (uri: string) => Promise<Uint8Array>,
): (filename: string) => Promise<FileContent> {
  return async (filename) => {
    const asset = await Asset.fromModule(specimenModules(`./${filename}`)).downloadAsync();
    return { filename, mime: mime.getType(filename), bytes: await readBytes(asset.localUri ?? asset.uri) };
  };
}
