import type { TFunction } from 'i18next';
import type { Voiding } from './domain/types/ledger';
import type { Format } from './format';

/** Who voided or cancelled an entry, when and why. Null while it stands. */
export function undoneText(
  { voided_at, voided_by_name, void_reason }: Voiding,
  t: TFunction,
  format: Format,
  how: 'voided' | 'cancelled' = 'voided',
): string | null {
  if (!voided_at) {
    return null;
  }
  const text = t(`history.${how}By`, { name: voided_by_name, when: format.dayAndTime(voided_at) });
  return void_reason ? `${text}: ${void_reason}` : text;
}
