import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../components/FilterChip';
import { IconButton } from '../../components/IconButton';
import { Inline, Toolbar } from '../../components/layout';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { SearchBar } from '../../components/SearchBar';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useCompany';
import type { CustomerRow } from '../../hooks/useCustomers';
import { useCustomers } from '../../hooks/useCustomerList';
import { useAgents, useAreas } from '../../hooks/useRecords';
import { useSummary } from '../../hooks/useSummary';
import { periodOf } from '../../lib/domain/calendar';
import { CUSTOMER_STATUSES, type CustomerFilter } from '../../lib/domain/types/customers';
import { joinFacts, useFormat } from '../../lib/format';
import { colors } from '../../lib/theme';
import { AddButton } from '../home/AddButton';
import type { ScreenProps } from '../navigation/routes';
import { namedOptions } from '../records/options';
import { Screen } from '../shell/Screen';

const CustomerLine = memo(function Line({ customer }: { customer: CustomerRow }): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  const { id, name, balance, box_number, address, status, sync } = customer;
  return (
    <Row
      brief
      title={name}
      figure={format.balance(balance)}
      details={[joinFacts(box_number, address)]}
      states={[status, sync]}
      onPress={() => navigation.navigate('Customer', { id })}
    />
  );
});

export function CustomersScreen({ navigation, route }: ScreenProps<'Customers'>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<CustomerFilter>(route.params ?? {});
  const filter = useMemo(() => ({ ...chosen, q: query || undefined }), [chosen, query]);
  const customers = useCustomers(filter);
  // Finds out whether an agent has collected since the phone's list was read.
  useSummary(periodOf(useToday()));
  const count = customers.total ?? customers.data?.length;
  const isFiltered = Object.values(filter).some(Boolean);

  const chips = [
    [
      'status',
      t('customer.status'),
      CUSTOMER_STATUSES.map(value => ({ value, label: t(`state.${value}`) })),
    ],
    ['area_id', t('area.one'), namedOptions(useAreas().data)],
    ['agent_id', t('agent.one'), namedOptions(useAgents().data)],
    [
      'state',
      t('customer.payment'),
      (['pending', 'paid'] as const).map(value => ({ value, label: t(`state.${value}`) })),
    ],
  ] as const;

  return (
    <Screen
      title={t('customer.list')}
      actions={
        count !== 0 && (
          <IconButton
            icon="plus"
            label={t('add.customer')}
            color={colors.white}
            onPress={() => navigation.navigate('CustomerForm')}
          />
        )
      }
      footer={count === 0 && !isFiltered && <AddButton kind="customer" />}
    >
      <Toolbar>
        <SearchBar hint={t('customer.searchHint')} onSearch={setQuery} />
        <Inline>
          {chips.map(([field, label, options]) => (
            <FilterChip<string>
              key={field}
              label={label}
              options={options}
              value={chosen[field]}
              onChange={value => setChosen({ ...chosen, [field]: value })}
            />
          ))}
          <Text variant="label" aria-live="polite">
            {count === undefined ? ' ' : t('customer.count', { count })}
          </Text>
        </Inline>
      </Toolbar>
      <List
        list={customers}
        resetOn={filter}
        renderRow={customer => <CustomerLine customer={customer} />}
        empty={
          isFiltered
            ? { icon: 'magnify', text: t('customer.noMatch') }
            : { icon: 'account-plus-outline', text: t('customer.empty') }
        }
      />
    </Screen>
  );
}
