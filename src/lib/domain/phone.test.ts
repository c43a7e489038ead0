import fc from 'fast-check';
import { parsePhone } from './phone';

test.each([
  ['0300-1234567', '03001234567'],
  ['+91 (98765) 43.210', '+919876543210'],
  ['০১৭১২-৩৪৫৬৭৮', '01712345678'],
  ['\u202a۰۳۰۰۱۲۳۴۵۶۷\u202c', '03001234567'],
  ['123456', null],
  ['1234567890123456', null],
  ['98765+43210', null],
  ['98765 43210 (shop)', null],
])('%p is stored as %p', (typed, stored) => {
  expect(parsePhone(typed)).toBe(stored);
});

test('any text gives null or a phone that parses to itself', () => {
  const nearMisses = fc.string({
    unit: fc.constantFrom(...'0123456789+-() .९x'),
    minLength: 6,
    maxLength: 20,
  });
  const property = fc.property(fc.oneof(nearMisses, fc.string({ unit: 'binary' })), text => {
    const phone = parsePhone(text);
    expect(phone === null || (/^\+?\d{7,15}$/.test(phone) && parsePhone(phone) === phone)).toBe(
      true,
    );
  });
  fc.assert(property, { seed: 6, numRuns: 3000 });
});
