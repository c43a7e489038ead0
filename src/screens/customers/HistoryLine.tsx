import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import type { HistoryRow } from '../../hooks/useHistory';
import { SIDE_OF } from '../../lib/domain/ledger';
import { joinFacts, useFormat, type Format } from '../../lib/format';
import { undoneText } from '../../lib/undoneText';

function titleOf(entry: HistoryRow, t: TFunction, format: Format): string {
  switch (entry.kind) {
    case 'bill':
      return t('history.bill', { month: format.month(entry.period) });
    case 'payment':
      return t('history.payment', { method: t(`method.${entry.method}`) });
    default:
      return t(`history.${entry.kind}`);
  }
}

/** Who recorded or changed the entry, and why. */
function trailOf(entry: HistoryRow, t: TFunction, format: Format): (string | null)[] {
  if (entry.kind === 'opening') {
    return entry.edits.map(({ from, to, edited_by_name: name, edited_at }) =>
      t('history.edited', {
        from: format.money(from),
        to: format.money(to),
        name,
        when: format.dayAndTime(edited_at),
      }),
    );
  }
  return [
    t('history.recordedBy', { name: entry.recorded_by_name }),
    entry.kind === 'payment'
      ? joinFacts(t('receipt.number', { number: entry.receipt_number }), entry.note)
      : null,
    'reason' in entry ? entry.reason : null,
    undoneText(entry, t, format, entry.kind === 'bill' ? 'cancelled' : 'voided'),
  ];
}

export function HistoryLine({
  entry,
  whole,
  children,
}: {
  entry: HistoryRow;
  whole?: boolean;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isCredit = SIDE_OF[entry.kind] === 'credits';
  const undone = entry.kind === 'bill' ? 'cancelled' : 'voided';
  return (
    <Row
      title={titleOf(entry, t, format)}
      figure={`${isCredit ? '\u2212' : '+'}\u00a0${format.money(entry.amount)}`}
      struck={entry.voided}
      underFigure={format.balance(entry.running_balance, 'history.balance')}
      details={[
        format.dayAndTime(entry.kind === 'payment' ? entry.paid_at : entry.created_at),
        ...(whole ? trailOf(entry, t, format) : []),
      ]}
      states={[
        entry.voided && undone,
        whole && entry.kind === 'bill' && !entry.voided && entry.state,
        entry.sync,
      ]}
    >
      {children}
    </Row>
  );
}
