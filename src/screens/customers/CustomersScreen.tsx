import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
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
import { CUSTOMER_STATUSES } from '../../lib/domain/types/customers';
import { joinFacts, useFormat } from '../../lib/format';
import { colors } from '../../lib/theme';
import { AddButton } from '../home/AddButton';
import type { ScreenProps } from '../navigation/routes';
import { useListAddress } from '../navigation/useListAddress';
import { namedOptions } from '../records/options';
import { Screen } from '../shell/Screen';
import { ChosenCustomer, useOpenCustomer } from './ChosenCustomer';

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
  const format = useFormat();
  const { filter, chosen, setFilter, search } = useListAddress(route.params);
  const open = useOpenCustomer();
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
      wide
      beside={<ChosenCustomer />}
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
        <SearchBar hint={t('customer.searchHint')} query={filter.q} onSearch={search} />
        <Inline>
          {chips.map(([field, label, options]) => (
            <FilterChip<string>
              key={field}
              label={label}
              options={options}
              value={filter[field]}
              onChange={value => setFilter({ [field]: value })}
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
        table={{
          label: t('customer.list'),
          onOpen: ({ id }) => open(id),
          isChosen: ({ id }) => id === chosen,
          columns: [
            {
              title: t('common.name'),
              kind: 'name',
              width: 170,
              grows: true,
              cell: row => row.name,
            },
            { title: t('customer.box'), width: 130, cell: row => row.box_number },
            {
              title: t('customer.address'),
              width: 170,
              grows: true,
              optional: true,
              cell: row => row.address,
            },
            { title: t('area.one'), width: 130, optional: true, cell: row => row.area_name },
            {
              title: t('customer.status'),
              width: 160,
              optional: true,
              cell: row => [row.status, row.sync],
            },
            {
              title: t('customer.due'),
              kind: 'figure',
              width: 130,
              cell: row => format.balance(row.balance),
            },
          ],
        }}
        empty={
          isFiltered
            ? { icon: 'magnify', text: t('customer.noMatch') }
            : { icon: 'account-plus-outline', text: t('customer.empty') }
        }
      />
    </Screen>
  );
}
