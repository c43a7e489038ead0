import type { Migration } from '../step';
import { accounts } from './accounts';
import { customers } from './customers';
import { heldWrites } from './heldWrites';
import { imports } from './imports';
import { ledger } from './ledger';
import { reviews } from './reviews';

export const second: Migration = kind =>
  [accounts, customers, ledger, imports, reviews, heldWrites].flatMap(part => part(kind));
