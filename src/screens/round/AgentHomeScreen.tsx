import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Board } from '../../components/Board';
import { Choices } from '../../components/Choices';
import { FilterChip } from '../../components/FilterChip';
import { IconButton } from '../../components/IconButton';
import { Toolbar } from '../../components/layout';
import { List } from '../../components/List';
import { SearchBar } from '../../components/SearchBar';
import { useCollections } from '../../hooks/useCash';
import { useToday } from '../../hooks/useCompany';
import { useCustomers } from '../../hooks/useCustomerList';
import { useDayPayments } from '../../hooks/usePayments';
import { useAreas, usePackages } from '../../hooks/useRecords';
import { useSummary } from '../../hooks/useSummary';
import { useSession } from '../../hooks/WorkspaceProvider';
import { periodOf } from '../../lib/domain/calendar';
import type { CustomerFilter } from '../../lib/domain/types/customers';
import { useFormat } from '../../lib/format';
import { colors, space } from '../../lib/theme';
import type { ScreenProps } from '../navigation/routes';
import { namedOptions } from '../records/options';
import { Screen } from '../shell/Screen';
import { RoundRow } from './RoundRow';

/** Reads what other screens will need at a door with no signal. */
function ReadAhead(): null {
  useCollections();
  usePackages();
  useDayPayments(useToday(), useSession().agent_id);
  return null;
}

export function AgentHomeScreen({ navigation }: ScreenProps<'AgentHome'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, agent_id: agentId } = useSession();
  const summary = useSummary(periodOf(useToday())).data;
  const areas = namedOptions(useAreas().data);
  const [query, setQuery] = useState('');
  const [areaId, setAreaId] = useState<string>();
  const [state, setState] = useState<CustomerFilter['state']>('pending');
  // A search looks through the whole round, so that a paid customer is never "not found".
  const filter = useMemo(
    () => (query ? { q: query } : { state, area_id: areaId }),
    [query, state, areaId],
  );
  const customers = useCustomers(filter, true);
  const open = useCallback(
    (screen: 'Customer' | 'RecordPayment', id: string) => navigation.navigate(screen, { id }),
    [navigation],
  );

  const emptyText = (): string => {
    if (summary?.customers.total === 0) {
      return t('round.empty');
    }
    return filter.state === 'pending' ? t('round.allPaid') : t('customer.noMatch');
  };
  return (
    <Screen
      title={name}
      actions={
        <IconButton
          icon="menu"
          label={t('round.menu')}
          color={colors.white}
          onPress={() => navigation.navigate('AgentMenu')}
        />
      }
    >
      <ReadAhead />
      <Board
        figures={[
          {
            label: t('customer.list'),
            value: summary ? format.count(summary.customers.total) : '…',
          },
          {
            label: t('cash.payments', { count: summary?.payment_count ?? 0 }),
            value: summary ? format.money(summary.collected) : '…',
            onPress: () => navigation.navigate('DayBook', { agentId }),
          },
          { label: t('round.toCollect'), value: summary ? format.money(summary.pending) : '…' },
        ]}
      />
      <Toolbar>
        <View style={styles.search}>
          <SearchBar hint={t('round.searchHint')} onSearch={setQuery} />
          {areas.length > 1 && !query && (
            <FilterChip label={t('area.one')} options={areas} value={areaId} onChange={setAreaId} />
          )}
        </View>
        {!query && (
          <Choices<CustomerFilter['state']>
            label={t('customer.payment')}
            value={state}
            onChange={setState}
            options={[
              { value: 'pending', label: t('round.toCollect') },
              { value: 'paid', label: t('state.paid') },
              { value: undefined, label: t('common.all') },
            ]}
          />
        )}
      </Toolbar>
      <List
        list={customers}
        resetOn={filter}
        renderRow={customer => <RoundRow customer={customer} onOpen={open} />}
        empty={{ icon: 'home-search-outline', text: emptyText() }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { flexDirection: 'row', gap: space.s } });
