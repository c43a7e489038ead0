import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayIn } from '../../lib/domain/calendar';
import { paymentLimit } from '../../lib/domain/ledger';
import { isAboveZero, negate, shiftAmount, toMoney, type Money } from '../../lib/domain/money';
import { paymentSchema } from '../../lib/domain/routes/payments';
import type { Customer } from '../../lib/domain/types/customers';
import type { PaymentMethod } from '../../lib/domain/types/ledger';
import { useFormat } from '../../lib/format';
import type { FormControl } from '../../lib/formControl';
import { newId } from '../../lib/ids';
import type { Receipt } from '../../lib/messages';
import { ask } from '../../lib/questions';
import { offerReceipt } from '../../lib/receiptOffer';
import { typedAmount } from '../../lib/validation';
import { useCompany, useToday } from '../useCompany';
import { useIsAdmin, useSession } from '../WorkspaceProvider';
import { useWhileEditing } from './useWhileEditing';
import { useWriteForm } from './useWriteForm';

export interface PaymentValues {
  amount: string;
  method: PaymentMethod;
  note: string;
}

export interface PaymentForm extends FormControl<PaymentValues> {
  /** As they stood before this payment. */
  customer: Customer;
  limit: Money;
}

function valuesFor(balance: string): PaymentValues {
  return { amount: isAboveZero(balance) ? balance : '', method: 'cash', note: '' };
}

function limitOf({ balance, monthly_price }: Customer): Money {
  return paymentLimit(toMoney(balance), toMoney(monthly_price));
}

export function usePaymentForm(customer: Customer, onDone: () => void): PaymentForm {
  const { t } = useTranslation();
  const format = useFormat();
  const company = useCompany();
  const today = useToday();
  const isAdmin = useIsAdmin();
  const { name } = useSession();
  const [id] = useState(newId);
  const receipt = useRef<Receipt | null>(null);

  const form = useWriteForm({
    entryKey: id,
    initialValues: valuesFor(customer.balance),
    schema: paymentSchema,
    toBody: ({ amount, method, note }) => ({
      customer_id: customer.id,
      amount: typedAmount(amount),
      method,
      note,
    }),
    check: ({ amount }) =>
      toMoney(amount) > limitOf(customer)
        ? { amount: t('payment.overLimit', { limit: format.money(limitOf(customer)) }) }
        : {},
    prepare: async () => {
      const last = customer.last_paid_at;
      return (
        last === null ||
        dayIn(company.time_zone, last) !== today ||
        ask({
          title: t('payment.againTitle'),
          message: t('payment.againMessage', { name: customer.name, time: format.time(last) }),
          confirmLabel: t('payment.againConfirm'),
        })
      );
    },
    toDraft: body => {
      const paidAt = new Date().toISOString();
      const { amount, method } = body;
      const balanceLeft = shiftAmount(customer.balance, negate(toMoney(amount)));
      const collector = isAdmin ? t('cash.office') : name;
      receipt.current = {
        id,
        customer,
        amount,
        method,
        paidAt,
        collector,
        balanceLeft,
        voided: false,
      };
      return {
        label: customer.name,
        write: { resource: 'payments', action: 'create', id, body: { ...body, paid_at: paidAt } },
      };
    },
    onStored: stored => offerReceipt(stored ? receipt.current : null),
    onDone,
  });

  const before = useWhileEditing(form.phase, customer);
  const { dirty, resetForm } = form.formik;
  // At a desk the amount follows a newer due. At a door it must not change under the thumb.
  const untouched = useRef(true);
  untouched.current = isAdmin && !dirty && form.formik.submitCount === 0;
  useEffect(() => {
    if (untouched.current) {
      resetForm({ values: valuesFor(before.balance) });
    }
  }, [before.balance, resetForm]);

  return { ...form, customer: before, limit: limitOf(before) };
}
