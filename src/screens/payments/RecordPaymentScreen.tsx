import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceField, TextField } from '../../components/inputs/fields';
import { Text } from '../../components/Text';
import { usePaymentForm } from '../../hooks/forms/usePaymentForm';
import { negate, subtract, toMoney, type Money } from '../../lib/domain/money';
import { parseTypedMoney } from '../../lib/domain/typedMoney';
import type { Customer } from '../../lib/domain/types/customers';
import { PAYMENT_METHODS } from '../../lib/domain/types/ledger';
import { dueBreakdown } from '../../lib/dueBreakdown';
import { joinFacts, useFormat } from '../../lib/format';
import { colors } from '../../lib/theme';
import { WithCustomer } from '../customers/WithCustomer';
import type { ScreenProps } from '../navigation/routes';
import { FormScreen } from '../shell/FormScreen';

function PaymentForm({ current, onDone }: { current: Customer; onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const form = usePaymentForm(current, onDone);
  const { customer, limit } = form;
  const { method } = form.formik.values;
  const amount = parseTypedMoney(form.formik.values.amount);

  const outcome = (paid: Money): string => {
    const left = subtract(toMoney(customer.balance), paid);
    if (left === 0) {
      return t('payment.settles');
    }
    return left > 0
      ? t('payment.leaves', { amount: format.money(left) })
      : t('payment.advance', { amount: format.money(negate(left)) });
  };
  return (
    <FormScreen
      title={t('payment.record')}
      form={form}
      submitLabel={
        amount
          ? t(`payment.save.${method}`, { amount: format.money(amount) })
          : t('payment.saveEmpty')
      }
    >
      <View>
        <Text variant="title">{customer.name}</Text>
        <Text variant="detail">{joinFacts(customer.box_number, customer.address)}</Text>
        <Text variant="strong" color={colors.cobalt}>
          {dueBreakdown(customer, t, format) ?? format.balance(customer.balance, 'payment.due')}
        </Text>
      </View>
      <View>
        <TextField large submits name="amount" kind="money" label={t('payment.amount')} />
        <Text variant="strong" aria-live="polite">
          {amount && amount <= limit ? outcome(amount) : ' '}
        </Text>
        <Text variant="detail">{t('payment.limit', { limit: format.money(limit) })}</Text>
      </View>
      <ChoiceField
        name="method"
        label={t('payment.method')}
        options={PAYMENT_METHODS.map(value => ({ value, label: t(`method.${value}`) }))}
      />
      <TextField name="note" label={t('common.note')} />
    </FormScreen>
  );
}

export function RecordPaymentScreen({
  navigation,
  route,
}: ScreenProps<'RecordPayment'>): ReactElement {
  return (
    <WithCustomer holds id={route.params.id}>
      {customer => <PaymentForm current={customer} onDone={navigation.goBack} />}
    </WithCustomer>
  );
}
