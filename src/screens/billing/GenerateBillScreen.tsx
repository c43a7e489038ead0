import type { MaterialTopTabScreenProps } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Board } from '../../components/Board';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { Block, Heading, Toolbar } from '../../components/layout';
import { Page } from '../../components/List';
import { Unloaded } from '../../components/Message';
import { Notice } from '../../components/Notice';
import { MonthStepper } from '../../components/Stepper';
import { useIsOffline } from '../../hooks/DeviceProvider';
import { useBillPreview, useBillRuns } from '../../hooks/useBillRuns';
import { useToday } from '../../hooks/useCompany';
import { useOutboxCounts } from '../../hooks/useOutbox';
import { addMonths, MAX_MONTHS_AHEAD, periodOf } from '../../lib/domain/calendar';
import type { BillPreview } from '../../lib/domain/types/ledger';
import { useFormat } from '../../lib/format';
import { showToast } from '../../lib/toast';
import type { TabRoutes } from '../navigation/routes';
import { Screen } from '../shell/Screen';
import { RecentRuns } from './RecentRuns';

const SKIP_REASONS = [
  'already_billed',
  'disconnected',
  'registered_later',
  'covered_by_import',
] as const;

function Preview({ preview }: { preview: BillPreview }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const reasons = SKIP_REASONS.filter(reason => preview.skipped[reason] > 0);
  return (
    <>
      <Board
        lead={{ label: t('runs.toMake'), value: t('runs.new', { count: preview.new_count }) }}
        figures={[{ label: t('runs.total'), value: format.money(preview.total) }]}
      />
      {reasons.length > 0 && (
        <>
          <Heading>{t('runs.skipped')}</Heading>
          <Block>
            {reasons.map(reason => (
              <Fact
                key={reason}
                label={t(`runs.skip.${reason}`)}
                value={format.count(preview.skipped[reason])}
              />
            ))}
          </Block>
        </>
      )}
    </>
  );
}

export function GenerateBillScreen({
  navigation,
  route,
}: MaterialTopTabScreenProps<TabRoutes, 'GenerateBill'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const thisMonth = periodOf(useToday());
  const period = route.params?.period ?? thisMonth;
  const preview = useBillPreview(period);
  const runs = useBillRuns();
  const { unsent } = useOutboxCounts();
  const count = preview.data?.new_count ?? 0;
  const isUnfinished = runs.recent.some(run => run.period === period && run.state === 'billing');

  const generate = (): void =>
    runs.generate(period, result => {
      showToast({
        message: t('runs.made', { count: result.new_count, month: format.month(period) }),
      });
      navigation.navigate('Payments', { period });
    });

  const footer = (
    <>
      {isOffline && <Notice tone="waiting" text={t('runs.needsConnection')} />}
      {!isOffline && count > 0 && period !== thisMonth && (
        <Notice tone="waiting" text={t('runs.otherMonth', { month: format.month(period) })} />
      )}
      {!isOffline && count > 0 && unsent > 0 && (
        <Notice tone="waiting" text={t('runs.unsent', { count: unsent })} />
      )}
      <Button
        kind="main"
        label={count > 0 || isUnfinished ? t('runs.confirm', { count }) : t('runs.nothing')}
        disabled={isOffline || (count === 0 && !isUnfinished)}
        busy={runs.busy || (count > 0 && !preview.fresh && !preview.failed)}
        onPress={generate}
      />
    </>
  );
  return (
    <Screen title={t('tabs.GenerateBill')} footer={footer}>
      <Page refresh={preview.refresh}>
        <Toolbar>
          <MonthStepper
            value={period}
            last={addMonths(thisMonth, MAX_MONTHS_AHEAD)}
            onChange={next => navigation.setParams({ period: next })}
          />
        </Toolbar>
        {preview.data ? <Preview preview={preview.data} /> : <Unloaded {...preview} />}
        <RecentRuns runs={runs} />
      </Page>
    </Screen>
  );
}
