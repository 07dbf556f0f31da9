import { createPagedRecord, getHighlights, openSearchLibrary } from '../../support/openSearchLibrary';

async function searchText(text: string, query: string) {
  const library = await openSearchLibrary([createPagedRecord('-', text)]);
  const hits = await library.findHits(query);
  return hits.map((hit) => ({ isCloseMatch: hit.isCloseMatch, highlights: getHighlights(hit.excerpt) }));
}

describe('exact matches', () => {
  test.each([
    ['the start of a word in another case', 'lea', 'LEASE AGREEMENT', 'LEA'],
    ['the inside of a compound', 'frist', 'Die Kündigungsfrist beträgt', 'frist'],
    ['a composed accent', 'kundigung', 'Die Kündigung'.normalize('NFC'), 'Kündigung'.normalize('NFC')],
    ['a decomposed accent', 'kundigung', 'Die Kündigung'.normalize('NFD'), 'Kündigung'.normalize('NFD')],
    ['text without the accent of the query', 'kündigung'.normalize('NFD'), 'KUNDIGUNG', 'KUNDIGUNG'],
    ['a decomposed accent on the last letter', 'cafe', 'Un cafe\u0301 noir', 'cafe\u0301'],
    ['a sharp s', 'strasse', 'Lange Straße 4', 'Straße'],
    ['a stroked letter', 'lodz', 'ul. Piotrkowska, Łódź', 'Łódź'],
    ['a dotted capital I', 'istanbul', 'İSTANBUL', 'İSTANBUL'],
    ['a final sigma', 'οδος', 'ΟΔΌΣ', 'ΟΔΌΣ'],
    ['Cyrillic in another case', 'догов', 'ДОГОВОР аренды', 'ДОГОВ'],
    ['a Chinese word inside a sentence', '押金', '乙方应支付押金三千元。', '押金'],
    ['a Chinese word at the end of a sentence', '合同', '双方自愿签订本合同。', '合同'],
    ['a Chinese word across lines', '合同', '签订本合\n同后生效', '合 同'],
    ['a Korean word inside a compound', '계약', '임대차계약서를 작성'.normalize('NFD'), '계약'.normalize('NFD')],
    ['half-width katakana', 'パスポート', 'ﾊﾟｽﾎﾟｰﾄの写し', 'ﾊﾟｽﾎﾟｰﾄ'],
    ['a Devanagari word', 'किराया', 'मासिक किराया समझौता', 'किराया'],
    ['Arabic with vowel marks', 'عقد', 'عَقْد إيجار', 'عَقْد'],
    ['a two-letter word', 'ID', 'Paid with ID card', 'ID'],
    ['a reference with slashes', 'INV/2023/03/0008', 'Invoice INV/2023/03/0008 due', 'INV/2023/03/0008'],
    ['a number without its separators', '72045518', 'Policy 7204 5518.', '7204 5518'],
    ['a number with other separators', '03-7731-8169', 'TEL (03) 7731 8169', '03) 7731 8169'],
    ['a short word that follows a number', '1a', 'Block 12 1a', '1a'],
    ['a number typed in groups', '12 345 67', 'No. 1234567', '1234567'],
    ['full-width digits', '2024', '２０２４年', '２０２４'],
    ['a digit followed by a letter', '4b', 'Flat 4B', '4B'],
    ['a ligature', 'certificate', 'Birth certiﬁcate', 'certiﬁcate'],
    ['a word hyphenated across lines', 'agreement', 'This agree-\nment ends', 'agree- ment'],
    ['a compound that breaks at its hyphen', 'long-term', 'A long-\r\nterm lease', 'long- term'],
    ['a soft hyphen', 'agreement', 'agree\u00adment', 'agree\u00adment'],
    ['a curly apostrophe', "o'brien", 'Ms O’Brien', 'O’Brien'],
    ['an emoji', '🏠', 'Keys 🏠 and fob', '🏠'],
  ])('finds %s', async (_name, query, text, highlight) => {
    expect(await searchText(text, query)).toEqual([{ isCloseMatch: false, highlights: [highlight] }]);
  });

  test.each([
    ['one character', 'l', 'lease'],
    ['two letters inside a word', 'id', 'paid'],
    ['another Devanagari vowel', 'काम', 'कम कीम'],
    ['kana without its voicing mark', 'かき', 'かぎ'],
    ['a Korean syllable with another final consonant', '가바', '가방'],
    ['Chinese characters that are not adjacent', '押金', '金额和押送'],
    ['digits on different lines', '72045518', '7204\n5518'],
    ['a number that differs by a digit', '72045519', '72045518'],
  ])('does not match %s', async (_name, query, text) => {
    expect(await searchText(text, query)).toEqual([]);
  });
});

describe('query syntax', () => {
  test.each(['"lease', '"lease"', "'lease'", 'lease*', '%lease%', '_lease_', '(lease', '^lease', '-lease', 'lease\0'])(
    'the punctuation in %j is ignored',
    async (query) => {
      expect(await searchText('The lease ends', query)).toEqual([{ isCloseMatch: false, highlights: ['lease'] }]);
    },
  );

  test.each(['l*e', 'le%e', 'le_se', '""', '**', '%%', '__', "'; DROP TABLE record; --", '🏠🔑', '\ud83c\ud83c'])(
    '%j is neither a wildcard nor an error',
    async (query) => {
      expect(await searchText('The lease ends', query)).toEqual([]);
    },
  );

  test.each(['AND', 'NEAR', 'OR', 'NOT'])('%s is a word that must occur', async (operator) => {
    const library = await openSearchLibrary([
      createPagedRecord('With', `lease ${operator.toLowerCase()} rent`),
      createPagedRecord('Without', 'lease rent'),
    ]);
    expect(await library.findTitles(`lease ${operator} rent`)).toEqual(['With']);
  });

  test('a query of the maximum length with the most words is answered', async () => {
    const query = Array.from({ length: 50 }, (_, index) => `${index + 10}x`).join(' ');
    expect(await searchText(query, query)).toHaveLength(1);
  });

  test('a query over 200 characters is refused', async () => {
    await expect(searchText('lease', 'a'.repeat(201))).rejects.toMatchObject({ code: 'queryTooLong' });
  });
});

describe('close matches', () => {
  test.each([
    ['a missing letter', 'waranty', 'Two-year warranty', 'warranty'],
    ['a misread letter', 'deposit', 'Deposlt paid', 'Deposlt'],
    ['a letter misread as a digit', 'deposit', 'Dep0sit paid', 'Dep0sit'],
    ['one edit in five letters', 'lexse', 'lease', 'lease'],
    ['swapped letters', 'lesae', 'lease', 'lease'],
    ['two edits in eight letters', 'pasxpoxt', 'passport', 'passport'],
    ['a stray space', 'passport', 'pass port', 'pass port'],
    ['a typo inside a compound', 'kundigumg', 'Kündigungsfrist', 'Kündigungsfrist'],
  ])('finds %s', async (_name, query, text, highlight) => {
    expect(await searchText(text, query)).toEqual([{ isCloseMatch: true, highlights: [highlight] }]);
  });

  test.each([
    ['one edit in four letters', 'rint', 'rent'],
    ['two edits in seven letters', 'dexosxt', 'deposit'],
    ['three edits', 'ixsuxanxe', 'insurance'],
  ])('does not allow %s', async (_name, query, text) => {
    expect(await searchText(text, query)).toEqual([]);
  });

  test('the other query words must still occur', async () => {
    const library = await openSearchLibrary([
      createPagedRecord('Laptop', 'warranty'),
      createPagedRecord('Fridge', 'warranty'),
    ]);
    expect(await library.findTitles('laptop waranty')).toEqual(['Laptop']);
  });
});
