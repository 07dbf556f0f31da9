import { foldTextWithOffsets, NUMBER_SEPARATOR_PATTERN } from './foldText';
import type { SearchTerm, TextRange } from './types';

export interface TermMatch extends TextRange {
  termIndex: number;
}

/** Finds every occurrence of some terms in source text, ordered by start. */
export type MatchFinder = (sourceText: string) => TermMatch[];

/** Folded text has only one character with a meaning in a regular expression, the dot. */
function toRegExpSource(pattern: string, joinsNumbers: boolean): string {
  const phrase = pattern.trim().replaceAll('.', '\\.');
  const body = joinsNumbers ? phrase.replace(/\d(?=\d)/g, `$&(?:${NUMBER_SEPARATOR_PATTERN})?`) : phrase;
  return `${pattern.startsWith(' ') ? '(?<= )' : ''}${body}${pattern.endsWith(' ') ? '(?= )' : ''}`;
}

function compileTerm({ patterns, joinsNumbers, closeWords }: SearchTerm): RegExp {
  const sources = patterns.map((pattern) => toRegExpSource(pattern, joinsNumbers));
  const closeSources = closeWords.map(({ word }) => toRegExpSource(word, true));
  if (closeSources.length > 0) sources.unshift(`(?<= )(?:${closeSources.join('|')})(?= )`);
  return new RegExp(sources.join('|'), 'g');
}

export function createMatchFinder(terms: SearchTerm[]): MatchFinder {
  const expressions = terms.map(compileTerm);
  return (sourceText) => {
    const folded = foldTextWithOffsets(sourceText);
    const matches = expressions.flatMap((expression, termIndex) =>
      Array.from(folded.text.matchAll(expression), ({ 0: match, index }) => ({
        ...folded.getSourceRange({ start: index, end: index + match.length }),
        termIndex,
      })),
    );
    return matches.sort((first, second) => first.start - second.start);
  };
}

/** Merges ranges that overlap or touch. `ranges` must be ordered by start. */
export function mergeRanges(ranges: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const { start, end } of ranges) {
    const last = merged.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}
