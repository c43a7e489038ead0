// How History and a statement word a line of the ledger.
import type { TFunction } from 'i18next';
import { SIDE_OF } from './domain/ledger';
import type { HistoryEntry } from './domain/types/ledger';
import type { Format } from './format';

export function entryTitle(entry: HistoryEntry, t: TFunction, format: Format): string {
  switch (entry.kind) {
    case 'bill':
      return t('history.bill', { month: format.month(entry.period) });
    case 'payment':
      return t('history.payment', { method: t(`method.${entry.method}`) });
    default:
      return t(`history.${entry.kind}`);
  }
}

export function signedAmountText({ kind, amount }: HistoryEntry, format: Format): string {
  return `${SIDE_OF[kind] === 'credits' ? '\u2212' : '+'}\u00a0${format.money(amount)}`;
}
