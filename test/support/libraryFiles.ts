import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Returns the relative paths of all files below a directory, sorted. */
export function listFilesBelow(directoryUri: string): string[] {
  const directory = fileURLToPath(directoryUri);
  const entries = [...readdirSync(directory, { recursive: true, withFileTypes: true })];
  const paths = entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
  return paths.map((path) => relative(directory, path)).sort();
}

/** Returns the relative paths of the library's files, without the database's. */
export function listStoredFiles({ libraryUri }: { libraryUri: string }): string[] {
  return listFilesBelow(libraryUri).filter((path) => path.includes('/'));
}

export function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export function hashFile(uri: string): string {
  return hashBytes(readFileSync(fileURLToPath(uri)));
}
