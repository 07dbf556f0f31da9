/** Saves and indexes the sample records in Node, unless the snapshot was made by the current code. */
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';

import type { FileStore } from '@/device/FileStore';
import type { TextRecognizer } from '@/device/TextRecognizer';
import { openServices } from '@/services/openServices';

import { loadSampleRecords } from '../../dev/samples/loadSampleRecords';
import { createNodeAdapters } from '../../test/support/createNodeAdapters';
import { readSpecimen } from '../../test/support/testFiles';
import { PROJECT_DIRECTORY, SNAPSHOT_DIRECTORY } from './paths';

const SOURCE_DIRECTORIES = ['src/db', 'src/services', 'dev/samples', 'dev/specimens', 'dev/standIns'];
const RECOGNITION_CACHE_DIRECTORY = join(tmpdir(), `sheaf-recognition-${userInfo().uid}`);

function hashSources(): string {
  const hash = createHash('sha256');
  for (const directory of SOURCE_DIRECTORIES) {
    for (const entry of readdirSync(join(PROJECT_DIRECTORY, directory), { recursive: true, withFileTypes: true })) {
      if (entry.isFile()) hash.update(readFileSync(join(entry.parentPath, entry.name)));
    }
  }
  return hash.digest('hex');
}

/** Recognition takes most of the time, and its input rarely changes with the code. */
function cacheRecognition(recognizer: TextRecognizer, files: FileStore): TextRecognizer {
  mkdirSync(RECOGNITION_CACHE_DIRECTORY, { recursive: true });
  return {
    async recognizeText(jpegUri, script) {
      const path = join(RECOGNITION_CACHE_DIRECTORY, `${await files.computeSha256(jpegUri)}-${script}.json`);
      if (!existsSync(path)) {
        writeFileSync(`${path}.${process.pid}`, JSON.stringify(await recognizer.recognizeText(jpegUri, script)));
        renameSync(`${path}.${process.pid}`, path);
      }
      return JSON.parse(readFileSync(path, 'utf8'));
    },
  };
}

async function createSampleSnapshot(): Promise<void> {
  const stampPath = join(SNAPSHOT_DIRECTORY, hashSources());
  if (existsSync(stampPath)) return;
  rmSync(SNAPSHOT_DIRECTORY, { recursive: true, force: true });

  const adapters = await createNodeAdapters({ directory: SNAPSHOT_DIRECTORY, recognition: 'tesseract' });
  const { billing, system } = adapters.fakes;
  adapters.textRecognizer = cacheRecognition(adapters.textRecognizer, adapters.files);
  const services = await openServices(adapters);
  await services.start();
  await loadSampleRecords(services, { billing, readSpecimen, setTime: system.setTime });
  await services.indexing.waitUntilIdle();
  await services.close();

  // The preview's in-memory SQLite cannot load a file in WAL mode.
  const connection = await adapters.openSqlite();
  await connection.executeScript('PRAGMA journal_mode = DELETE');
  await connection.close();
  await adapters.dispose();
  writeFileSync(stampPath, '');
}

void createSampleSnapshot();
