import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Board } from '../../components/Board';
import { Page } from '../../components/List';
import { Unloaded } from '../../components/Message';
import { useBillsReadAhead } from '../../hooks/useBills';
import { useCompany, useToday } from '../../hooks/useCompany';
import { useSummary } from '../../hooks/useSummary';
import { periodOf, type Period } from '../../lib/domain/calendar';
import type { Summary } from '../../lib/domain/types/ledger';
import { useFormat } from '../../lib/format';
import { Screen } from '../shell/Screen';
import { Alerts } from './Alerts';
import { Checklist } from './Checklist';
import { TodayByAgent } from './TodayByAgent';

function Figures({ summary, period }: { summary: Summary; period: Period }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const { customers } = summary;
  return (
    <>
      <Board
        lead={{
          label: t('home.pending'),
          value: format.money(summary.pending),
          note: t('home.pendingNote'),
          onPress: () => navigate('Customers', { state: 'pending' }),
        }}
        figures={[
          {
            label: t('home.billed'),
            value: format.money(summary.billed),
            note: format.month(period),
            onPress: () => navigate('Tabs', { screen: 'Payments', params: { period } }),
          },
          {
            label: t('home.collected'),
            value: format.money(summary.collected),
            note: t('cash.payments', { count: summary.payment_count }),
            onPress: () => navigate('Receipts'),
          },
        ]}
      />
      <Board
        figures={[
          {
            label: t('home.total'),
            value: format.count(customers.total),
            onPress: () => navigate('Customers'),
          },
          ...(['connected', 'disconnected'] as const).map(status => ({
            label: t(`home.${status}`),
            value: format.count(customers[status]),
            onPress: () => navigate('Customers', { status }),
          })),
        ]}
      />
    </>
  );
}

export function HomeScreen(): ReactElement {
  const period = periodOf(useToday());
  const summary = useSummary(period);
  useBillsReadAhead(period);
  return (
    <Screen title={useCompany().name}>
      <Page refresh={summary.refresh}>
        <Alerts />
        {summary.data ? (
          <Figures summary={summary.data} period={period} />
        ) : (
          <Unloaded {...summary} />
        )}
        {summary.data?.customers.total === 0 ? <Checklist /> : summary.data && <TodayByAgent />}
      </Page>
    </Screen>
  );
}
