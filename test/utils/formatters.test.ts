import { createFormatters } from '@/utils/formatters';

function createFormattersFor(languageTag: string) {
  return createFormatters({
    getLocale: () => ({ languageTag, regionCode: null, firstWeekday: 1 }),
    getTime: () => new Date(2027, 2, 8).getTime(),
  });
}

test.each([
  ['en-GB', '2027-06-14', '14 Jun'],
  ['en-US', '2027-06-14', 'Jun 14'],
  ['en-GB', '2029-01-01', '1 Jan 2029'],
])('in %s the short form of %s is %s', (languageTag, date, expected) => {
  expect(createFormattersFor(languageTag).formatShortDate(date)).toBe(expected);
});

test.each([
  ['en-GB', 0, '0 B'],
  ['en-GB', 999, '999 B'],
  ['en-GB', 999_950, '1 MB'],
  ['en-GB', 48_300_000, '48 MB'],
  ['en-GB', 1_240_000, '1.2 MB'],
  ['de-DE', 1_240_000, '1,2 MB'],
])('in %s a size of %d bytes is %s', (languageTag, byteCount, expected) => {
  expect(createFormattersFor(languageTag).formatByteSize(byteCount)).toBe(expected.replace(' ', '\u00a0'));
});

test('a month is Gregorian in a locale with another calendar', () => {
  expect(createFormattersFor('en-GB-u-ca-persian').formatMonth('2027-06-01')).toBe('June 2027');
});
