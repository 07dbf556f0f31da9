import { deleteDraftRow, selectDraft, selectDrafts, upsertDraft } from '@/db/repositories/draftRepository';
import type { PickedFile, PickerSource } from '@/device/FilePicker';
import type { SqlExecutor } from '@/device/SqliteConnection';
import { t } from '@/i18n';

import type { CopyProgress } from '../files/copyWithProgress';
import { purgeDeletedContent } from '../records/purgeDeletedContent';
import { readRecord, releaseParts } from '../records/recordStore';
import type { ServiceContext } from '../ServiceContext';
import { ServiceError } from '../ServiceError';
import { changeDraft } from './changeDraft';
import { getRecordValues, hasDraftChanges } from './draftChanges';
import { importParts, type ImportOptions } from './importParts';
import { saveDraft, type SaveResult } from './saveDraft';
import type { Draft, DraftFields, DraftOrigin, StoredDraft } from './types';

const MAX_TEXT_NAME_LENGTH = 40;

/** Drafts live in the database and the library directory, so they survive a kill and a cache purge. */
export interface DraftService {
  createDraft(origin: Exclude<DraftOrigin, 'edit'>): Promise<Draft>;
  /** Returns the kept draft of a new record, or an empty one. */
  openNewDraft(): Promise<Draft>;
  /** Returns the kept edits of a record, or a draft that equals it. */
  openEditDraft(recordId: string): Promise<Draft>;
  getDraft(id: string): Promise<Draft | null>;
  /** Returns the drafts with unsaved changes, except the assistant's, most recent first. */
  listKeptDrafts(): Promise<Draft[]>;
  updateFields(id: string, fields: Partial<DraftFields>): Promise<void>;
  /** Opens a picker and imports its files. Returns one error per refused file; rejects with `pickerDenied`. */
  pickParts(id: string, source: PickerSource, options?: ImportOptions): Promise<ServiceError[]>;
  importFiles(id: string, files: PickedFile[], options?: ImportOptions): Promise<ServiceError[]>;
  /** Adds typed text as a file that is named after its first words. */
  addText(id: string, text: string, replacedPartId?: string): Promise<void>;
  movePart(id: string, partId: string, targetIndex: number): Promise<void>;
  removePart(id: string, partId: string): Promise<void>;
  /** Concurrent calls for one draft share one save. Rejects with `freeLimitReached`, keeping the draft. */
  saveDraft(id: string, onProgress?: (progress: CopyProgress) => void): Promise<SaveResult>;
  discardDraft(id: string): Promise<void>;
  /** Discards an edit draft that has not been touched since it was opened, so that it holds no deleted content. */
  closeDraft(openedDraft: Draft): Promise<void>;
  /** Imports a pick that outlived Android's activity, then discards unchanged drafts last used before `launchTime`. */
  recoverDrafts(launchTime: number): Promise<void>;
}

export function createDraftService(context: ServiceContext): DraftService {
  const { database, events, libraryFiles, libraryLock, temporaryFiles } = context;
  const { files, picker, system } = context.adapters;
  const savesInProgress = new Map<string, Promise<SaveResult>>();

  function resolveDraft(draft: StoredDraft): Draft {
    const { base: _base, parts, ...fields } = draft;
    return {
      ...fields,
      hasChanges: hasDraftChanges(draft),
      parts: parts.map((part) => ({ ...part, ...libraryFiles.getPartUris(part) })),
    };
  }

  function buildEmptyDraft(origin: DraftOrigin): StoredDraft {
    const values = { title: '', note: '', categoryId: null };
    const base = { ...values, partIds: [] };
    return {
      ...values,
      id: system.createUuid(),
      origin,
      newCategoryName: null,
      reminders: [],
      parts: [],
      base,
      updatedAt: 0,
    };
  }

  /** Stores the draft that `findDraft` returns as the most recently used one. */
  function openDraft(findDraft: (sql: SqlExecutor) => Promise<StoredDraft>): Promise<Draft> {
    return database.runTransaction(async (sql) => {
      const draft = { ...(await findDraft(sql)), updatedAt: system.getTime() };
      await upsertDraft(sql, draft);
      return resolveDraft(draft);
    });
  }

  function openNewDraft(): Promise<Draft> {
    return openDraft(
      async (sql) => (await selectDrafts(sql)).find((draft) => draft.origin === 'new') ?? buildEmptyDraft('new'),
    );
  }

  async function discardDraftIf(id: string, shouldDiscard: (draft: StoredDraft) => boolean): Promise<void> {
    await libraryLock.runExclusive(async () => {
      const releasedParts = await database.runTransaction(async (sql) => {
        const draft = await selectDraft(sql, id);
        if (!draft || !shouldDiscard(draft)) return null;
        await deleteDraftRow(sql, id);
        return releaseParts(sql, draft.parts);
      });
      if (!releasedParts) return;
      await purgeDeletedContent(context, releasedParts);
      events.emit('draftsChanged');
    });
  }

  return {
    openNewDraft,
    createDraft: (origin) => openDraft(async () => buildEmptyDraft(origin)),

    async openEditDraft(recordId) {
      await discardDraftIf(recordId, (draft) => !hasDraftChanges(draft));
      return openDraft(async (sql) => {
        const keptDraft = await selectDraft(sql, recordId);
        if (keptDraft) return keptDraft;
        const record = await readRecord(sql, recordId);
        if (!record) throw new ServiceError('recordNotFound');
        const base = getRecordValues(record);
        const { title, note, categoryId } = base;
        return { ...buildEmptyDraft('edit'), id: recordId, title, note, categoryId, parts: record.parts, base };
      });
    },

    async getDraft(id) {
      const draft = await selectDraft(database, id);
      return draft && resolveDraft(draft);
    },

    async listKeptDrafts() {
      const drafts = await selectDrafts(database);
      return drafts.filter((draft) => draft.origin !== 'assistant' && hasDraftChanges(draft)).map(resolveDraft);
    },

    updateFields: (id, fields) => changeDraft(context, id, () => fields),
    importFiles: (id, pickedFiles, options) => importParts(context, id, pickedFiles, options),

    async pickParts(id, source, options) {
      const pickedFiles = await picker.pickFiles(source);
      if (pickedFiles === 'denied') throw new ServiceError('pickerDenied');
      return importParts(context, id, pickedFiles, options);
    },

    addText: (id, text, replacedPartId) =>
      temporaryFiles.withDirectory(id, async (directoryUri) => {
        const uri = `${directoryUri}/text.txt`;
        await files.writeBytes(uri, new TextEncoder().encode(text));
        const name = text.trim().split('\n', 1).join('').slice(0, MAX_TEXT_NAME_LENGTH).trim() || t('partNames.text');
        const file = { uri, filename: `${name}.txt`, mime: 'text/plain', isTemporary: false };
        const [error] = await importParts(context, id, [file], { replacedPartId });
        if (error) throw error;
      }),

    movePart: (id, partId, targetIndex) =>
      changeDraft(context, id, ({ parts }) => {
        const reorderedParts = parts.filter((part) => part.id !== partId);
        reorderedParts.splice(Math.max(0, targetIndex), 0, ...parts.filter((part) => part.id === partId));
        return { parts: reorderedParts };
      }),

    removePart: (id, partId) =>
      libraryLock.runExclusive(() =>
        changeDraft(context, id, ({ parts }) => ({ parts: parts.filter((part) => part.id !== partId) })),
      ),

    saveDraft(id, onProgress) {
      const save =
        savesInProgress.get(id) ?? saveDraft(context, id, onProgress).finally(() => savesInProgress.delete(id));
      savesInProgress.set(id, save);
      return save;
    },

    discardDraft: (id) => discardDraftIf(id, () => true),
    closeDraft: ({ id, updatedAt }) =>
      discardDraftIf(
        id,
        (draft) => draft.origin === 'edit' && draft.updatedAt === updatedAt && !hasDraftChanges(draft),
      ),

    async recoverDrafts(launchTime) {
      const drafts = await selectDrafts(database);
      const pickedFiles = await picker.getInterruptedPick();
      if (pickedFiles.length > 0) {
        const draft = drafts.find(({ origin }) => origin !== 'assistant') ?? (await openNewDraft());
        const [error] = await importParts(context, draft.id, pickedFiles);
        if (error) throw error;
      }
      for (const { id } of drafts)
        await discardDraftIf(id, (draft) => draft.updatedAt < launchTime && !hasDraftChanges(draft));
    },
  };
}
