import type { Migration } from '../step';
import { accounts } from './accounts';
import { customers } from './customers';
import { heldWrites } from './heldWrites';
import { imports } from './imports';
import { ledger } from './ledger';

export const second: Migration = kind =>
  [accounts, customers, ledger, imports, heldWrites].flatMap(part => part(kind));
