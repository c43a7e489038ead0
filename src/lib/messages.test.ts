import { wordingIn } from '../../test/support/app/wording';
import { receiptText, whatsAppNumber, type Receipt } from './messages';

const receipt: Receipt = {
  id: '5ca7d627-ce00-4000-8000-000000000000',
  customer: { name: '<b>A & B</b>', box_number: '00123', phone: '' },
  amount: '700.00',
  method: 'cash',
  paidAt: '2026-01-31T18:45:00Z',
  collector: 'Ravi A.',
  balanceLeft: '-350.00',
  voided: false,
};

function linesIn(language, changes = {}) {
  const company = { name: 'Demo Net', currency: 'INR' };
  return receiptText({ ...receipt, ...changes }, { ...wordingIn(language), company }).split('\n');
}

test('a receipt names an advance as such, and keeps names and boxes as typed', () => {
  expect(linesIn('en')).toEqual(
    expect.arrayContaining(['Customer: <b>A & B</b>', 'Box: 00123', 'Advance: INR 350.00']),
  );
});

test("a receipt is in the app's language", () => {
  expect(linesIn('hi')).toContain('जमा: INR 700.00 (नकद)');
});

test('a name that looks like a placeholder stays text', () => {
  const customer = { ...receipt.customer, name: '$t(common.ok) {{name}}' };
  expect(linesIn('en', { customer })).toContain('Customer: $t(common.ok) {{name}}');
});

test.each([
  ['03001234567', 'PK', '923001234567'],
  ['01712345678', 'BD', '8801712345678'],
  ['09876500003', 'IN', '919876500003'],
  ['919876500003', 'IN', '919876500003'],
  ['+923001234567', 'IN', '923001234567'],
  ['+923001234567', null, '923001234567'],
  ['03001234567', null, null],
  ['1234567', 'IN', null],
  ['', 'IN', null],
] as const)('WhatsApp gets phone "%s" of %s as %s', (phone, country, number) => {
  expect(whatsAppNumber(phone, country)).toBe(number);
});
