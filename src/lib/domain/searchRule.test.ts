import fc from 'fast-check';
import { cleanText } from './cleanText';
import { searchMatcher, searchText } from './searchRule';

const finds = (query: string, fields: object) =>
  searchMatcher(query)(searchText({ name: '', ...fields }));

test('any name, address or box of a few words is found by typing it', () => {
  const property = fc.property(fc.string({ unit: 'grapheme', maxLength: 8 }), text => {
    for (const field of ['name', 'address', 'box_number']) {
      expect(finds(text, { [field]: text })).toBe(true);
    }
  });
  fc.assert(property, { seed: 7, numRuns: 1000 });
});

test('one letter finds a record only if a field has it', () => {
  const text = fc.stringMatching(/^[a-f0-3 .#=^-]{0,6}$/);
  const phone = fc.stringMatching(/^\+?[0-3]{0,4}$/);
  const record = fc.record({ name: text, address: text, box_number: text, phone });
  const property = fc.property(record, fc.constantFrom(...'abc012'), (fields, letter) => {
    expect(finds(letter, fields)).toBe(Object.values(fields).join().includes(letter));
  });
  fc.assert(property, { seed: 7, numRuns: 1000 });
});

test('a phone is found in every way of writing it, whichever way it is stored', () => {
  const national = fc.stringMatching(/^[1-9]\d{7,9}$/);
  const property = fc.property(
    fc.constantFrom('1', '34', '91', '591'),
    national,
    (code, number) => {
      const spaced = `${number.slice(0, 4)} ${number.slice(4)}`;
      for (const phone of [number, `0${number}`, `+${code}${number}`, code + number]) {
        for (const typed of [
          spaced,
          `0${spaced}`,
          `+${code}${number}`,
          `00${code}-${spaced}`,
          `(+${code}) ${spaced}`,
          `+${code} (0) ${spaced}`,
          `\u202a+${code} ${spaced}\u202c`,
        ]) {
          expect([phone, typed, finds(typed, { phone })]).toEqual([phone, typed, true]);
        }
      }
    },
  );
  fc.assert(property, { seed: 7, numRuns: 100 });
});

test('cleaning drops what cannot be seen, and keeps the joiners that shape letters', () => {
  expect(
    ['\ufeff Asha\u200b \xa0 Rao\u200e', 'N\u200d70\xad55', 'श्\u200dरी'].map(cleanText),
  ).toEqual(['Asha Rao', 'N7055', 'श्\u200dरी']);
});
