import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Heading } from '../../components/layout';
import { Row } from '../../components/Row';
import type { BillRuns } from '../../hooks/useBillRuns';
import type { BillRun } from '../../lib/domain/types/ledger';
import { joinFacts, useFormat } from '../../lib/format';
import { undoneText } from '../../lib/undoneText';
import { askReason } from '../shell/askReason';

export function RecentRuns({ runs }: { runs: BillRuns }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  const cancel = async (run: BillRun): Promise<void> => {
    const reason = await askReason({
      title: t('runs.cancelTitle', { month: format.month(run.period) }),
      message: [
        t('runs.cancelEffect', { count: run.count, amount: format.money(run.total) }),
        run.not_rebilled
          ? t('runs.notRebilled', { count: run.not_rebilled })
          : t('runs.allRebilled'),
      ].join(' '),
      confirmLabel: t('runs.cancelConfirm', { count: run.count }),
    });
    if (reason !== null) {
      runs.cancel(run, reason);
    }
  };
  return (
    <>
      {runs.recent.length > 0 && <Heading>{t('runs.recent')}</Heading>}
      {runs.recent.map(run => (
        <Row
          key={run.id}
          title={format.month(run.period)}
          figure={format.money(run.total)}
          struck={run.state === 'cancelled'}
          details={[
            joinFacts(t('runs.bills', { count: run.count }), format.dayAndTime(run.created_at)),
            undoneText(
              {
                voided_at: run.cancelled_at,
                voided_by_name: run.cancelled_by_name,
                void_reason: run.cancel_reason,
              },
              t,
              format,
              'cancelled',
            ),
            (run.state === 'billing' || run.state === 'cancelling') &&
              t(`runs.finish.${run.state}`),
          ]}
          states={[
            run.state !== 'live' && (run.state === 'cancelled' ? 'cancelled' : 'unfinished'),
          ]}
        >
          {run.can_cancel && (
            <Button
              kind="danger"
              icon="undo"
              label={t('runs.cancel')}
              disabled={runs.busy}
              onPress={() => cancel(run)}
            />
          )}
        </Row>
      ))}
    </>
  );
}
