import { selectDatabaseBytes, selectPartBytesByKind } from '@/db/repositories/dataSizeRepository';

import type { ServiceContext } from '../ServiceContext';

/** 'other' is text parts, other files and the database with its search index. */
export type DataKind = 'image' | 'pdf' | 'video' | 'audio' | 'other';

export interface DataSize {
  totalBytes: number;
  /** Only the kinds that take space. */
  kinds: { kind: DataKind; sizeBytes: number }[];
}

export interface SettingsService {
  /** Counts the saved originals and the database, without reading the file system. */
  getDataSize(): Promise<DataSize>;
}

export function createSettingsService({ database }: ServiceContext): SettingsService {
  return {
    async getDataSize() {
      const { image = 0, pdf = 0, video = 0, audio = 0, text = 0, file = 0 } = await selectPartBytesByKind(database);
      const kinds: DataSize['kinds'] = [
        { kind: 'image', sizeBytes: image },
        { kind: 'pdf', sizeBytes: pdf },
        { kind: 'video', sizeBytes: video },
        { kind: 'audio', sizeBytes: audio },
        { kind: 'other', sizeBytes: text + file + (await selectDatabaseBytes(database)) },
      ];
      return {
        totalBytes: kinds.reduce((total, { sizeBytes }) => total + sizeBytes, 0),
        kinds: kinds.filter(({ sizeBytes }) => sizeBytes > 0),
      };
    },
  };
}
