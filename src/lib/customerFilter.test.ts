import { customerMatcher } from './customerFilter';

const customers = [
  ['José Peña', '+919876500001', '350.00', 'connected'],
  ['राम प्रसाद', '', '0.00', 'disconnected'],
  ['रमा 100%', '', '-50.00', 'connected'],
].map(([name, phone, balance, status], at) => ({
  name,
  phone,
  balance,
  status,
  address: '',
  portal_username: '',
  box_number: `N700${at}`,
}));

test.each([
  [{ q: 'jose pena' }, ['José Peña']],
  [{ q: '98765-00001' }, ['José Peña']],
  [{ q: 'राम' }, ['राम प्रसाद']],
  [{ q: 'n७००१' }, ['राम प्रसाद']],
  [{ q: '%' }, ['रमा 100%']],
  [{ state: 'pending' }, ['José Peña']],
  [{ state: 'paid', status: 'connected' }, ['रमा 100%']],
] as const)('%j finds %j', (filter, names) => {
  expect(customers.filter(customerMatcher(filter)).map(({ name }) => name)).toEqual(names);
});
