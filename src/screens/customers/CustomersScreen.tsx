import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../components/FilterChip';
import { IconButton } from '../../components/IconButton';
import { Inline, Toolbar } from '../../components/layout';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { SearchBar } from '../../components/SearchBar';
import { Text } from '../../components/Text';
import { useCustomers, type CustomerRow } from '../../hooks/useCustomers';
import { useAgents, useAreas } from '../../hooks/useRecords';
import { useSearch } from '../../hooks/useSearch';
import { CUSTOMER_STATUSES, type CustomerFilter } from '../../lib/domain/types/records';
import { joinFacts, useFormat } from '../../lib/format';
import { colors } from '../../lib/theme';
import { AddButton } from '../home/AddButton';
import type { ScreenProps } from '../navigation/routes';
import { namedOptions } from '../records/options';
import { Screen } from '../shell/Screen';

export function CustomersScreen({ navigation, route }: ScreenProps<'Customers'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const search = useSearch();
  const [chosen, setChosen] = useState<CustomerFilter>(route.params ?? {});
  const filter = useMemo(
    () => ({ ...chosen, q: search.query || undefined }),
    [chosen, search.query],
  );
  const customers = useCustomers(filter);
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

  const renderRow = ({
    id,
    name,
    balance,
    box_number,
    address,
    status,
    sync,
  }: CustomerRow): ReactElement => (
    <Row
      brief
      title={name}
      figure={format.balance(balance)}
      details={[joinFacts(box_number, address)]}
      states={[status, sync]}
      onPress={() => navigation.navigate('Customer', { id })}
    />
  );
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
        <SearchBar hint={t('customer.searchHint')} {...search} />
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
        renderRow={renderRow}
        empty={
          isFiltered
            ? { icon: 'magnify', text: t('customer.noMatch') }
            : { icon: 'account-plus-outline', text: t('customer.empty') }
        }
      />
    </Screen>
  );
}
