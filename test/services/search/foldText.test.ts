import fc from 'fast-check';

import { foldText, foldTextWithOffsets, joinNumbers } from '@/services/search/foldText';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const PIECES = [...'aZ07 -.,/\n\r\t"*%_ßẞŁéİΣﬁ½™押がｶﾞ한🏠’–', 'कि', 'e\u0301', '\u00ad', '\u200d', '\u0002', '\0'];
const sourceText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 40, size: 'max' }),
  fc.string({ unit: 'grapheme', maxLength: 20 }),
  fc.string({ unit: 'binary', maxLength: 20 }),
);

test('folded text is words with one space around each', () => {
  fc.assert(
    fc.property(sourceText, (text) => {
      expect(joinNumbers(foldText(text))).toMatch(/^ ([a-z\d\x80-\uffff]+ )*$/);
    }),
    PROPERTY_OPTIONS,
  );
});

test('composed and decomposed text fold alike', () => {
  fc.assert(
    fc.property(sourceText, (text) => {
      expect(foldText(text.normalize('NFD'))).toBe(foldText(text.normalize('NFC')));
    }),
    PROPERTY_OPTIONS,
  );
});

test('uppercase and lowercase text fold alike', () => {
  const casedText = fc.string({ unit: fc.constantFrom(...'aZßŁéİıΣςﬁЖæØ ') });
  fc.assert(
    fc.property(casedText, (text) => {
      expect(foldText(text.toUpperCase())).toBe(foldText(text.toLowerCase()));
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeping offsets does not change the folded text', () => {
  fc.assert(
    fc.property(sourceText, (text) => {
      expect(foldTextWithOffsets(text).text).toBe(foldText(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('each folded word maps to source text that folds to that word', () => {
  fc.assert(
    fc.property(sourceText, (text) => {
      const folded = foldTextWithOffsets(text);
      for (const { 0: word, index } of folded.text.matchAll(/[^ _.,/:-]+/g)) {
        const { start, end } = folded.getSourceRange({ start: index, end: index + word.length });
        expect(foldText(text.slice(start, end))).toContain(word);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('a word maps to exactly its own characters, whatever precedes and follows it', () => {
  fc.assert(
    fc.property(sourceText, sourceText, (before, after) => {
      const folded = foldTextWithOffsets(`${before}; Größe ${after}`);
      const start = folded.text.indexOf('grosse');
      expect(folded.getSourceRange({ start, end: start + 'grosse'.length })).toEqual({
        start: before.length + '; '.length,
        end: before.length + '; Größe'.length,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('a number keeps the separators that it was written with', () => {
  expect(foldText("1,860.00 and 7204 5518 and 1'000")).toBe(' 1, 860. 00 and 7204_ 5518 and 1_ 000 ');
});
