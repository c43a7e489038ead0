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
import { useDevice, useDeviceState } from '../../hooks/DeviceProvider';
import { useCollections } from '../../hooks/useCash';
import { useToday } from '../../hooks/useCompany';
import { useRound } from '../../hooks/useCustomerList';
import { useDayPayments } from '../../hooks/usePayments';
import { useAreas, usePackages } from '../../hooks/useRecords';
import { useSummary } from '../../hooks/useSummary';
import { useSession } from '../../hooks/WorkspaceProvider';
import { periodOf } from '../../lib/domain/calendar';
import type { Customer, CustomerFilter } from '../../lib/domain/types/customers';
import { useFormat } from '../../lib/format';
import { colors, space } from '../../lib/theme';
import type { ScreenProps } from '../navigation/routes';
import { namedOptions } from '../records/options';
import { Screen } from '../shell/Screen';
import { DuePromises } from './DuePromises';
import { OrderButton } from './OrderButton';
import { RoundRow } from './RoundRow';
import { VisitSheet } from './VisitSheet';

const ORDERS = ['address', 'added', 'due'] as const;

type Tab = 'pending' | 'promised' | 'paid' | 'all';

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
  const device = useDevice();
  const today = useToday();
  const period = periodOf(today);
  const agentId = useSession().agent_id ?? undefined;
  const summary = useSummary(period).data;
  const areas = namedOptions(useAreas().data);
  const sort = useDeviceState(state => state.roundOrder) ?? 'address';
  const [query, setQuery] = useState('');
  const [areaId, setAreaId] = useState<string>();
  const [tab, setTab] = useState<Tab>('pending');
  const [visited, setVisited] = useState<Customer | null>(null);
  const filter = useMemo((): CustomerFilter => {
    // A search looks through the whole round, so that a paid customer is never "not found".
    if (query) {
      return { sort, q: query };
    }
    return tab === 'promised'
      ? { sort, promised_by: today }
      : { sort, area_id: areaId, state: tab === 'all' ? undefined : tab };
  }, [sort, query, tab, areaId, today]);
  const customers = useRound(filter);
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
      title={useSession().name}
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
            label: t('round.thisMonth', { payments: summary?.payment_count ?? 0 }),
            value: summary ? format.money(summary.collected) : '…',
            onPress: () => navigation.navigate('Receipts', { period, agent_id: agentId }),
          },
          { label: t('round.toCollect'), value: summary ? format.money(summary.pending) : '…' },
        ]}
      />
      <Toolbar>
        <View style={styles.line}>
          <SearchBar hint={t('round.searchHint')} onSearch={setQuery} />
          {areas.length > 1 && 'area_id' in filter && (
            <FilterChip label={t('area.one')} options={areas} value={areaId} onChange={setAreaId} />
          )}
        </View>
        {!query && (
          <View style={styles.line}>
            <View style={styles.tabs}>
              <Choices<Tab>
                label={t('customer.payment')}
                value={tab}
                onChange={setTab}
                options={[
                  { value: 'pending', label: t('round.toCollect') },
                  { value: 'paid', label: t('state.paid') },
                  { value: 'all', label: t('common.all') },
                ]}
              />
            </View>
            <OrderButton
              orders={ORDERS}
              value={sort}
              onChange={roundOrder => device.remember({ roundOrder })}
            />
          </View>
        )}
      </Toolbar>
      <List
        list={customers}
        resetOn={filter}
        header={
          filter.state === 'pending' || filter.promised_by ? (
            <DuePromises
              isChosen={tab === 'promised'}
              onToggle={() => setTab(tab === 'promised' ? 'pending' : 'promised')}
            />
          ) : undefined
        }
        renderRow={customer => <RoundRow customer={customer} onOpen={open} onVisit={setVisited} />}
        empty={{ icon: 'home-search-outline', text: emptyText() }}
      />
      {visited && <VisitSheet customer={visited} onClose={() => setVisited(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.s },
  tabs: { flex: 1 },
});
