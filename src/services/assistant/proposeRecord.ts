import { selectCategoryByName } from '@/db/repositories/categoryRepository';
import { insertSources } from '@/db/repositories/chatRepository';
import { t } from '@/i18n';
import { getLocalDate } from '@/utils/calendarDate';

import { requireDraft } from '../drafts/changeDraft';
import type { PartFile } from '../records/types';
import { applyFormValues } from '../reminders/reminderChanges';
import { ServiceError } from '../ServiceError';
import { SEND_LIMITS } from './limits';
import { truncateText } from './modelReply';
import { buildMessages } from './prompts';
import { parseProposal, type Proposal } from './proposal';
import type { AssistantContext, ChatRequest, Reply } from './types';

const READABLE_KINDS: PartFile['kind'][] = ['image', 'pdf', 'text'];

/** Shares the length limit among `parts`. An unreadable part is an error only when no other has text. */
async function readExcerpts({ indexing }: AssistantContext, parts: PartFile[], signal: AbortSignal): Promise<string[]> {
  const excerpts: string[] = [];
  const errors: unknown[] = [];
  for (const [index, part] of parts.entries()) {
    if (signal.aborted) throw new ServiceError('aiCancelled');
    const maxLength = Math.floor((SEND_LIMITS.excerptsLength - excerpts.join('').length) / (parts.length - index));
    try {
      const excerpt = truncateText(await indexing.readFileText(part, maxLength), maxLength);
      if (excerpt) excerpts.push(excerpt);
    } catch (error) {
      errors.push(error);
    }
  }
  if (excerpts.length === 0 && errors.length > 0) throw errors[0];
  return excerpts;
}

async function listCategoryNames({ categories }: AssistantContext): Promise<string[]> {
  return (await categories.listCategories())
    .sort((first, second) => second.recordCount - first.recordCount)
    .slice(0, SEND_LIMITS.categoryCount)
    .map((category) => category.name);
}

/** Fills only empty fields, because the user can edit the draft between a failed request and its retry. */
async function fillDraft(context: AssistantContext, draftId: string, proposal: Proposal): Promise<void> {
  const { adapters, database, drafts } = context;
  const category = await selectCategoryByName(database, proposal.category);
  const categoryFields = {
    categoryId: category?.id ?? null,
    newCategoryName: category ? null : proposal.category || null,
  };
  const reminders = proposal.reminders.map((values) => applyFormValues(adapters.system.createUuid(), values));
  const draft = await requireDraft(database, draftId);
  await drafts.updateFields(draftId, {
    ...(draft.title === '' && { title: proposal.title }),
    ...(draft.categoryId === null && draft.newCategoryName === null && categoryFields),
    ...(draft.reminders.length === 0 && { reminders }),
  });
}

/**
 * The filing flow. It changes only the draft. It sends no history, so that deleting another record
 * never removes this exchange, and with it the way to an unsaved photo.
 */
export async function proposeRecord(context: AssistantContext, request: ChatRequest, draftId: string): Promise<Reply> {
  const { adapters, client, database } = context;
  const { exchange, signal, setPhase } = request;

  setPhase('reading');
  const parts = (await requireDraft(database, draftId)).parts
    .filter((part) => READABLE_KINDS.includes(part.kind))
    .slice(0, SEND_LIMITS.attachmentCount);
  await insertSources(
    database,
    exchange.id,
    parts.map((part) => part.id),
  );
  const excerpts = await readExcerpts(context, parts, signal);
  if (excerpts.length === 0 && exchange.userText === '') throw new ServiceError('aiNoText');

  setPhase('waiting');
  const categories = await listCategoryNames(context);
  const messages = buildMessages(adapters.system, { task: 'file', message: exchange.userText, categories, excerpts });
  const content = await client.requestCompletion(messages, signal);
  const proposal = parseProposal(content, getLocalDate(adapters.system.getTime()));
  await fillDraft(context, draftId, proposal);

  const { summary, rejectedReminderCount: count } = proposal;
  const sentences = [
    summary,
    t('assistant.replies.proposal'),
    count > 0 && t('assistant.replies.rejectedReminders', { count }),
  ];
  return { text: sentences.filter(Boolean).join(' '), quotes: [] };
}
