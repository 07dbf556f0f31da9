import { countIndexJobs, insertReindexJobs } from '@/db/repositories/indexJobRepository';
import { selectPageText } from '@/db/repositories/pageTextRepository';
import { selectPart } from '@/db/repositories/partRepository';
import type { RecognitionScript } from '@/device/TextRecognizer';

import type { PageText, PartFile } from '../records/types';
import type { BackgroundService, ServiceContext } from '../ServiceContext';
import { saveSetting } from '../settings/saveSetting';
import { enqueuePart } from './enqueuePart';
import { createIndexQueue } from './indexQueue';
import { createPageReader } from './pageReader';
import { readPlainText, type PlainText } from './plainText';
import { readRecognitionScript, recognitionScriptSetting } from './recognitionScript';

/** `readFileText` has a user waiting, and a scan with little text would never reach `maxLength`. */
const MAX_ON_DEMAND_PAGE_COUNT = 10;

export interface IndexingService extends BackgroundService {
  /** Queues a part again, with new automatic retries. */
  retryPart(partId: string): Promise<void>;
  /** Queues every image and PDF again. Their text stays searchable until it is replaced. */
  reindexAll(): Promise<void>;
  countUnfinishedParts(): Promise<number>;
  /** Resolves when the queue is empty, stopped, or waiting for disk space. */
  waitUntilIdle(): Promise<void>;
  /** Returns the user's choice, or else the script of the phone's language. */
  getScript(): Promise<RecognitionScript>;
  /** Applies to pages recognized from now on. */
  setScript(script: RecognitionScript): Promise<void>;
  /** Returns the page's stored text when it has word boxes. Any other page is recognized now, and not stored. */
  getWordBoxes(part: PartFile, page: number): Promise<PageText>;
  /** Returns up to `maxLength` characters from the first pages of any part, saved or not. It stores nothing. */
  readFileText(part: PartFile, maxLength: number): Promise<string>;
  /** Returns the content of a text part, exactly as it is indexed. */
  readTextPart(part: PartFile): Promise<PlainText>;
}

export function createIndexingService(context: ServiceContext): IndexingService {
  const { adapters, database, events, libraryFiles } = context;
  const pageReader = createPageReader(context);
  const { wake, ...queue } = createIndexQueue(context, pageReader);

  function announceNewJobs(): void {
    events.emit('indexChanged');
    wake();
  }

  function readTextPart(part: PartFile): Promise<PlainText> {
    return readPlainText(adapters.files, libraryFiles.getUri(part.localPath));
  }

  async function readLeadingPages(part: PartFile, minLength: number): Promise<string> {
    const pageCount = Math.min(part.pageCount ?? 1, MAX_ON_DEMAND_PAGE_COUNT);
    let text = '';
    for (let page = 1; page <= pageCount && text.length < minLength; page++) {
      text += `${(await pageReader.readPage(part, page)).text}\n`;
    }
    return text.trim();
  }

  return {
    ...queue,
    readTextPart,
    countUnfinishedParts: () => countIndexJobs(database),
    getScript: () => readRecognitionScript(context),
    setScript: (script) => saveSetting(context, recognitionScriptSetting, script),

    async retryPart(partId) {
      await database.runTransaction(async (sql) => {
        const part = await selectPart(sql, partId);
        if (part) await enqueuePart(sql, part);
      });
      announceNewJobs();
    },

    async reindexAll() {
      await database.runTransaction(insertReindexJobs);
      announceNewJobs();
    },

    async getWordBoxes(part, page) {
      const pageText = await selectPageText(database, part.id, page);
      return pageText?.wordBoxes ? pageText : pageReader.recognizePage(part, page);
    },

    async readFileText(part, maxLength) {
      if (part.kind === 'text') return (await readTextPart(part)).text.slice(0, maxLength);
      if (part.kind !== 'image' && part.kind !== 'pdf') return '';
      return (await readLeadingPages(part, maxLength)).slice(0, maxLength);
    },
  };
}
