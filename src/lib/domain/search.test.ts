import fc from 'fast-check';
import { fold, naturalKey, searchTerms, searchText, uniqueKey } from './search';

const blank = { name: '', phone: '', box_number: '', portal_username: '', address: '' };
const finds = (query: string, fields: object) =>
  searchTerms(query).some(term => searchText({ ...blank, ...fields }).includes(term));

test('search ignores case, Latin accents, phone punctuation and the script of digits', () => {
  expect(finds('JOSE  munoz', { name: 'José Muñoz' })).toBe(true);
  expect(finds('(९८७) 65-4', { phone: '+919876543210' })).toBe(true);
  expect(finds('12-3', { box_number: 'A12-34' })).toBe(true);
});

test('search keeps Indic vowel signs, and stays within one field', () => {
  expect(finds('राम', { name: 'रमा' })).toBe(false);
  expect(finds('rao 98', { name: 'Asha Rao', phone: '9876543210' })).toBe(false);
  expect(searchTerms('  ')).toEqual([]);
});

test('any name is found by typing it', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), name => {
    expect(fold(name) === '' || finds(name, { name })).toBe(true);
    expect(fold(name)).not.toContain('\n');
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});

test('unique keys ignore case and outer spaces, but keep accents and leading zeros', () => {
  expect([' ÁB1 ', 'a\u0301b1', 'ab1', '007'].map(uniqueKey)).toEqual(['áb1', 'áb1', 'ab1', '007']);
});

test('unique keys ignore the script of digits', () => {
  expect(uniqueKey('N१२३४')).toBe('n1234');
});

test('house 2 sorts before house 10', () => {
  expect(naturalKey('2 Temple St') < naturalKey('10 temple st')).toBe(true);
});
