import { useTranslation } from 'react-i18next';
import { countryOf } from '../lib/country';
import { sendSms, sendWhatsApp, shareText } from '../lib/device/sharing';
import type { Customer } from '../lib/domain/types/customers';
import { useFormat } from '../lib/format';
import {
  receiptText,
  reminderText,
  whatsAppNumber,
  type Channels,
  type Receipt,
} from '../lib/messages';
import { showToast } from '../lib/toast';
import { useCompany } from './useCompany';

/** The ways to send a customer a receipt or a reminder through the phone's own apps. */
export function useMessages(): {
  receipt(receipt: Receipt): Channels;
  reminder(customer: Customer): Channels;
} {
  const { t } = useTranslation();
  const company = useCompany();
  const wording = { t, format: useFormat(), company };

  const attempt = (send: () => Promise<unknown>) => () => {
    send().then(
      result => result === 'copied' && showToast({ message: t('receipt.copied') }),
      () => showToast({ message: t('receipt.cannotOpen') }),
    );
  };
  const channels = (phone: string, text: () => string): Channels => {
    const number = whatsAppNumber(phone, countryOf(company));
    return {
      sms: phone ? attempt(() => sendSms(phone, text())) : undefined,
      whatsApp: number ? attempt(() => sendWhatsApp(number, text())) : undefined,
      share: attempt(() => shareText(text())),
    };
  };
  return {
    receipt: receipt => channels(receipt.customer.phone, () => receiptText(receipt, wording)),
    reminder: customer => channels(customer.phone, () => reminderText(customer, wording)),
  };
}
