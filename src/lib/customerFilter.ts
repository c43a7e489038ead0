import { isAboveZero } from './domain/money';
import { searchTerms, searchText } from './domain/search';
import type { Customer, CustomerFilter } from './domain/types/customers';

const searchTexts = new WeakMap<Customer, string>();

function textOf(customer: Customer): string {
  const text = searchTexts.get(customer) ?? searchText(customer);
  searchTexts.set(customer, text);
  return text;
}

/** Folds the customers' text ahead of the first search. */
export function prepareSearch(customers: readonly Customer[]): void {
  customers.forEach(textOf);
}

/** The phone's twin of the server's customer filter. */
export function customerMatcher({
  q = '',
  status,
  area_id,
  agent_id,
  state,
}: CustomerFilter): (customer: Customer) => boolean {
  const terms = searchTerms(q);
  return customer =>
    (!status || customer.status === status) &&
    (!area_id || customer.area_id === area_id) &&
    (!agent_id || customer.agent_id === agent_id) &&
    (!state || isAboveZero(customer.balance) === (state === 'pending')) &&
    (terms.length === 0 || terms.some(term => textOf(customer).includes(term)));
}
