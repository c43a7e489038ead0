import type { MaterialTopTabScreenProps } from '@react-navigation/material-top-tabs';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '../../components/Choices';
import { Toolbar } from '../../components/layout';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { SearchBar } from '../../components/SearchBar';
import { MonthStepper } from '../../components/Stepper';
import { useBillCounts, useBills } from '../../hooks/useBills';
import { useToday } from '../../hooks/useCompany';
import type { Marked } from '../../hooks/useRecords';
import { addMonths, MAX_MONTHS_AHEAD, periodOf } from '../../lib/domain/calendar';
import { BILL_STATES, type BillState } from '../../lib/domain/ledger';
import { isAboveZero } from '../../lib/domain/money';
import type { Bill } from '../../lib/domain/types/ledger';
import { joinFacts, useFormat } from '../../lib/format';
import type { TabRoutes } from '../navigation/routes';
import { Screen } from '../shell/Screen';

const BillLine = memo(function Line({ bill }: { bill: Marked<Bill> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { amount, previous_balance, total_due, remaining, customer_balance } = bill;
  return (
    <Row
      title={bill.customer_name}
      figure={
        isAboveZero(remaining)
          ? t('bills.remaining', { amount: format.money(remaining) })
          : undefined
      }
      details={[
        joinFacts(
          t('bills.amount', { amount: format.money(amount) }),
          t('bills.previous', { amount: format.balance(previous_balance) }),
          t('bills.total', { amount: format.balance(total_due) }),
        ),
        // Later bills, charges and advances are in the customer's balance, but not in this bill.
        customer_balance !== remaining && format.balance(customer_balance, 'bills.owesNow'),
        bill.customer_phone,
      ]}
      states={[bill.state, bill.carried_forward && 'carriedForward', bill.sync]}
      onPress={() => navigation.navigate('RecordPayment', { id: bill.customer_id })}
    />
  );
});

export function PaymentsScreen({
  navigation,
  route,
}: MaterialTopTabScreenProps<TabRoutes, 'Payments'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = periodOf(useToday());
  const period = route.params?.period ?? thisMonth;
  const [state, setState] = useState<BillState>();
  const [query, setQuery] = useState('');
  const bills = useBills({ period, state, q: query || undefined });
  const countOf = useBillCounts(period);
  const counted = (states: readonly BillState[]): string =>
    countOf ? format.count(states.reduce((total, one) => total + countOf(one), 0)) : '';

  const filters = (
    <Toolbar>
      <MonthStepper
        value={period}
        last={addMonths(thisMonth, MAX_MONTHS_AHEAD)}
        onChange={next => navigation.setParams({ period: next })}
      />
      <Choices
        label={t('bills.state')}
        value={state}
        onChange={setState}
        options={[
          { value: undefined, label: t('common.all'), detail: counted(BILL_STATES) },
          ...BILL_STATES.map(value => ({
            value,
            label: t(`state.${value}`),
            detail: counted([value]),
          })),
        ]}
      />
      <SearchBar hint={t('customer.searchHint')} onSearch={setQuery} />
    </Toolbar>
  );
  return (
    <Screen title={t('tabs.Payments')}>
      <List
        list={bills}
        header={filters}
        renderRow={bill => <BillLine bill={bill} />}
        empty={
          state || query
            ? { icon: 'magnify', text: t('bills.noMatch') }
            : {
                icon: 'file-document-outline',
                text: t('bills.empty', { month: format.month(period) }),
                action: {
                  label: t('bills.make'),
                  onPress: () => navigation.navigate('GenerateBill', { period }),
                },
              }
        }
      />
    </Screen>
  );
}
