import mime from 'mime';

import type { FileStore } from '@/device/FileStore';

import type { PartContent, PartFile, PartUris, Thumbnail } from '../records/types';

export const LIBRARY_DIRECTORIES = ['originals', 'drafts', 'thumbnails'] as const;

type PartIdentity = Pick<PartContent, 'id' | 'mime'>;

// Files are named by part id: native libraries mishandle other characters, and a name would outlive its record in the
// file system's journal. Players choose their decoder by the extension. An update of `mime` can change a type's
// extension, so a file that is already stored is found by its `localPath`.
function getStoredFilename(part: PartIdentity): string {
  return `${part.id}.${mime.getExtension(part.mime) ?? 'bin'}`;
}

export function getOriginalPath(part: PartIdentity): string {
  return `originals/${getStoredFilename(part)}`;
}

export function getDraftPath(part: PartIdentity): string {
  return `drafts/${getStoredFilename(part)}`;
}

export function isInDrafts(part: Pick<PartFile, 'localPath'>): boolean {
  return part.localPath.startsWith('drafts/');
}

export function getThumbnailPath(partId: string): string {
  return `thumbnails/${partId}.jpg`;
}

/** Turns the relative paths of the database into URIs. */
export interface LibraryFiles {
  getUri(relativePath: string): string;
  getThumbnail(part: Pick<PartFile, 'id' | 'thumbnailSize'>): Thumbnail | null;
  getPartUris(part: PartFile): PartUris;
}

export async function openLibraryFiles(files: FileStore): Promise<LibraryFiles> {
  function getUri(relativePath: string): string {
    return `${files.libraryUri}/${relativePath}`;
  }

  function getThumbnail({ id, thumbnailSize }: Pick<PartFile, 'id' | 'thumbnailSize'>): Thumbnail | null {
    return thumbnailSize && { ...thumbnailSize, uri: getUri(getThumbnailPath(id)) };
  }

  await Promise.all(LIBRARY_DIRECTORIES.map((name) => files.createDirectory(getUri(name))));
  return {
    getUri,
    getThumbnail,
    getPartUris: (part) => ({ uri: getUri(part.localPath), thumbnail: getThumbnail(part) }),
  };
}
