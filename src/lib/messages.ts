// What a customer is sent: the texts, and the number that WhatsApp needs.
import type { TFunction } from 'i18next';
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';
import type { Instant } from './domain/calendar';
import { receiptNumber } from './domain/ledger';
import { negate, toMoney, type Amount } from './domain/money';
import type { Company } from './domain/types/company';
import type { Customer } from './domain/types/customers';
import type { PaymentMethod } from './domain/types/ledger';
import type { Format } from './format';

export interface Receipt {
  id: string;
  customer: Pick<Customer, 'id' | 'name' | 'box_number' | 'phone'>;
  amount: Amount;
  method: PaymentMethod;
  paidAt: Instant;
  collector: string;
  balanceLeft: Amount;
  voided: boolean;
}

/** How a text can be sent. With no phone, there is only `share`. */
export type Channels = Partial<Record<'sms' | 'whatsApp' | 'share', () => void>>;

export interface Wording {
  t: TFunction;
  format: Format;
  company: Pick<Company, 'name' | 'currency'>;
}

function priced({ format, company }: Wording, amount: Parameters<Format['money']>[0]): string {
  return `${company.currency} ${format.money(amount)}`;
}

export function receiptText(receipt: Receipt, wording: Wording): string {
  const { t, format, company } = wording;
  const left = toMoney(receipt.balanceLeft);
  return [
    company.name,
    ...(receipt.voided ? [t('receipt.voided')] : []),
    t('receipt.number', { number: receiptNumber(receipt.id) }),
    format.dayAndTime(receipt.paidAt),
    t('receipt.customer', { name: receipt.customer.name }),
    t('receipt.box', { box: receipt.customer.box_number }),
    t('receipt.paid', {
      amount: priced(wording, receipt.amount),
      method: t(`method.${receipt.method}`),
    }),
    t('receipt.collector', { name: receipt.collector }),
    left < 0
      ? t('receipt.advance', { amount: priced(wording, negate(left)) })
      : t('receipt.balance', { amount: priced(wording, left) }),
  ].join('\n');
}

export function reminderText(customer: Customer, wording: Wording): string {
  return wording.t('receipt.reminder', {
    company: wording.company.name,
    name: customer.name,
    box: customer.box_number,
    amount: priced(wording, customer.balance),
  });
}

/** The international number without its "+". Null if the phone cannot be one. */
export function whatsAppNumber(phone: string, country: CountryCode | null): string | null {
  const parsed = parsePhoneNumberFromString(phone, country ?? undefined);
  return parsed?.isPossible() ? parsed.number.slice(1) : null;
}
