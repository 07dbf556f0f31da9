/** Keyword rules that stand in for a model, so that both flows can be tried with any English document. */
import dayjs from 'dayjs';

import { DATE_PATTERN, getDateKeys } from '@/utils/datePatterns';

import type { SentInput } from '../../test/fakes/startFakeAiEndpoint';

const DOCUMENT_KINDS = [
  { pattern: /passport|identity|licen[cs]e/gi, name: 'an identity document', category: 'Identity', type: 'expiry' },
  { pattern: /insurance|policy/gi, name: 'an insurance policy', category: 'Insurance', type: 'renewal' },
  { pattern: /\blease|tenan|\brent/gi, name: 'a rental agreement', category: 'Home', type: 'renewal' },
  { pattern: /receipt|warranty/gi, name: 'a receipt', category: 'Receipts', type: 'expiry' },
  { pattern: /\bbill|invoice|amount due/gi, name: 'a bill', category: 'Bills', type: 'payment' },
  { pattern: /member/gi, name: 'a membership', category: 'Memberships', type: 'renewal' },
];
const OTHER_KIND = { name: 'a document', category: null, type: 'expiry' };

const STOP_WORDS = new Set(
  'the and are can did does find for give have how much please show that this was what when where which who you hello thanks'.split(
    ' ',
  ),
);

/** Returns the latest date in `text` that is not before `today`. */
function findUpcomingDate(text: string, today: string): string | undefined {
  const maxYear = dayjs(today).year() + 15;
  return (text.match(DATE_PATTERN) ?? [])
    .map((date) => getDateKeys(date)[0]!.replace(/(..)(..)(..)/, '20$1-$2-$3'))
    .filter((date) => dayjs(date).format('YYYY-MM-DD') === date && date >= today && dayjs(date).year() <= maxYear)
    .sort()
    .at(-1);
}

function findDocumentKind(text: string): { name: string; category: string | null; type: string } {
  const kinds = DOCUMENT_KINDS.map((kind) => ({ ...kind, matchCount: text.match(kind.pattern)?.length ?? 0 }));
  const [bestKind] = kinds
    .filter((kind) => kind.matchCount > 0)
    .sort((first, second) => second.matchCount - first.matchCount);
  return bestKind ?? OTHER_KIND;
}

function createProposal({ excerpts, message, today }: SentInput & { task: 'file' }): object {
  const text = [...excerpts, message].join('\n');
  const { name, category, type } = findDocumentKind(text);
  const heading =
    text
      .split('\n')
      .find((line) => /\p{L}{4}/u.test(line))
      ?.trim() ?? 'Document';
  const dueDate = findUpcomingDate(text, today);
  return {
    summary: `This looks like ${name}.`,
    title: heading.charAt(0).toUpperCase() + heading.slice(1, 60).toLowerCase(),
    category,
    reminders: dueDate ? [{ type, dueDate, offsetDays: 30, repeat: 'none' }] : [],
  };
}

function listSearchTerms(message: string): string[] {
  const words = message.toLowerCase().match(/[\p{L}\d]{3,}/gu) ?? [];
  return words.filter((word) => !STOP_WORDS.has(word)).map((word) => word.replace(/(?<=.{5})(?:es|e|s)$/, ''));
}

function createAnswer({ message, records, today }: SentInput & { task: 'answer' }): object {
  const { title, excerpts, reminders } = records[0]!;
  const date =
    /\bwhen\b/i.test(message) &&
    (findUpcomingDate(excerpts.map(({ text }) => text).join('\n'), today) ?? reminders[0]?.date);
  if (!date)
    return { answer: `The best match is “${title}”.`, sources: excerpts.slice(0, 2).map(({ number }) => number) };
  const source = excerpts.findLast(({ text }) => findUpcomingDate(text, today) === date);
  return {
    answer: `The date in “${title}” is ${dayjs(date).format('D MMMM YYYY')}.`,
    sources: source ? [source.number] : [],
  };
}

export function createReply(input: SentInput): object {
  if (input.task === 'file') return createProposal(input);
  return input.task === 'search' ? { searchTerms: listSearchTerms(input.message) } : createAnswer(input);
}
