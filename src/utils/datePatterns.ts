/** The first letters of each month's name in English, German, French, Spanish, Italian, Portuguese and Dutch. */
const MONTH_PREFIXES = [
  'jan|ene|gen|jän',
  'feb|fév|fev',
  'mar|mär|mrz|maa|mrt',
  'apr|avr|abr',
  'may|mai|mag|mei',
  'jun|juin|giu',
  'jul|juil|lug',
  'aug|aoû|aou|ago',
  'sep|set',
  'oct|okt|ott|out',
  'nov',
  'dec|dez|déc|dic',
];
const MONTH_PATTERNS = MONTH_PREFIXES.map((prefixes) => new RegExp(`^(?:${prefixes})`, 'iu'));
// A passport repeats the month in a second language: "14 MAR/MARS 1991".
const MONTH = `(?:${MONTH_PREFIXES.join('|')})\\p{L}{0,7}\\.?(?: ?/ ?\\p{L}{3,5})?`;
const DAY = '(?:3[01]|[12]\\d|0?[1-9])';
const FULL_YEAR = '(?:19|20)\\d\\d';
const YEAR = `(?:${FULL_YEAR}|\\d\\d)`;

export const DATE_PATTERN = new RegExp(
  `(?<![\\dA-Z]|\\d[-./])(?:${[
    `${FULL_YEAR}[-./]${DAY}[-./]${DAY}`,
    `${DAY}[-./]${DAY}[-./]${YEAR}`,
    `${DAY}\\.? ${DAY}\\.? ${FULL_YEAR}`,
    `${DAY}(?:\\.|st|nd|rd|th)?[ -]?(?:de )?${MONTH},?[ -]?(?:de )?${YEAR}`,
    `${MONTH} ${DAY}(?:st|nd|rd|th)?,? ${FULL_YEAR}`,
    `${FULL_YEAR} ?[年년] ?${DAY} ?[月월] ?${DAY} ?[日일]?`,
  ].join('|')})(?![-./]?\\d)`,
  'giu',
);

/**
 * Returns a match of `DATE_PATTERN` as `YYMMDD`, the form that machine-readable lines use.
 * A date in digits has two readings when its day and month could be swapped.
 */
export function getDateKeys(text: string): string[] {
  const [first = '', second = '', third = ''] = text.match(/\d+/g) ?? [];
  const words = text.match(/\p{L}{3,}/gu) ?? [];
  const month = MONTH_PATTERNS.findIndex((pattern) => words.some((word) => pattern.test(word))) + 1;
  const createKey = (...fields: string[]) => fields.map((field) => field.padStart(2, '0').slice(-2)).join('');
  if (month > 0) return [createKey(second, String(month), first)];
  if (first.length === 4) return [createKey(first, second, third)];
  return [createKey(third, second, first), createKey(third, first, second)];
}
