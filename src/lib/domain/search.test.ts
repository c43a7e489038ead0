import { naturalKey, uniqueKey } from './search';

test('unique keys ignore case and outer spaces, but keep accents and leading zeros', () => {
  expect([' ÁB1 ', 'a\u0301b1', 'ab1', '007'].map(uniqueKey)).toEqual(['áb1', 'áb1', 'ab1', '007']);
});

test('unique keys ignore the script of digits', () => {
  expect(uniqueKey('N१२३४')).toBe('n1234');
});

test('house 2 sorts before house 10', () => {
  expect(naturalKey('2 Temple St') < naturalKey('10 temple st')).toBe(true);
});
