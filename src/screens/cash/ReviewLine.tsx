import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { reviewReason } from '../../hooks/useReviews';
import { RECOVERED, type PaymentReview } from '../../lib/domain/types/cash';
import { joinFacts, useFormat } from '../../lib/format';
import { paymentFacts } from './paymentFacts';

interface Props {
  review: PaymentReview;
  busy: boolean;
  onAccept(): void;
  onReject(): void;
  onChooseCustomer(): void;
}

export function ReviewLine({
  review,
  busy,
  onAccept,
  onReject,
  onChooseCustomer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const { customer_balance: balance, twin, state } = review;
  const reason = reviewReason(review);
  return (
    <Row
      title={review.customer_name ?? t('review.unknownCustomer')}
      figure={format.money(review.amount)}
      details={[
        joinFacts(
          review.box_number,
          balance === null ? t('review.notInBooks') : format.balance(balance, 'payment.due'),
        ),
        paymentFacts(review, t, format),
        review.note,
        review.reason === RECOVERED ? reason : t('review.refusedBecause', { reason }),
        twin &&
          t('review.twin', { facts: paymentFacts(twin, t, format), number: twin.receipt_number }),
        review.decision_reason && t('review.decision', { reason: review.decision_reason }),
      ]}
      states={[state !== 'open' && state]}
      onPress={balance === null ? undefined : () => navigate('History', { id: review.customer_id })}
    >
      {state === 'open' && (
        <>
          <Button
            grows
            icon="close"
            label={t('review.reject')}
            disabled={busy}
            onPress={onReject}
          />
          {balance === null ? (
            <Button
              grows
              icon="account-search"
              label={t('review.chooseCustomer')}
              disabled={busy}
              onPress={onChooseCustomer}
            />
          ) : (
            <Button
              grows
              icon="check"
              label={t('review.accept')}
              disabled={busy}
              onPress={onAccept}
            />
          )}
        </>
      )}
    </Row>
  );
}
