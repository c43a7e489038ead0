import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { Toolbar } from '../../components/layout';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { reviewReason, useReviewDecisions, useReviews } from '../../hooks/useReviews';
import { REVIEW_STATES, type PaymentReview, type ReviewState } from '../../lib/domain/types/cash';
import { joinFacts, useFormat } from '../../lib/format';
import { ask } from '../../lib/questions';
import type { ScreenProps } from '../navigation/routes';
import { askReason } from '../shell/askReason';
import { Screen } from '../shell/Screen';

export function ReviewsScreen({ navigation }: ScreenProps<'Reviews'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [state, setState] = useState<ReviewState>('open');
  const decisions = useReviewDecisions();

  const renderRow = (review: PaymentReview): ReactElement => {
    const { id, customer_name, customer_balance } = review;
    const named = {
      amount: format.money(review.amount),
      name: customer_name ?? t('review.unknownCustomer'),
    };
    const accept = async (): Promise<void> => {
      if (
        await ask({
          title: t('review.acceptTitle', named),
          message: t('review.acceptEffect'),
          confirmLabel: t('review.acceptConfirm'),
        })
      ) {
        decisions.accept(id);
      }
    };
    const reject = async (): Promise<void> => {
      const reason = await askReason({
        title: t('review.rejectTitle', named),
        message: t('review.rejectEffect'),
        confirmLabel: t('review.rejectConfirm'),
      });
      if (reason !== null) {
        decisions.reject(id, reason);
      }
    };
    return (
      <Row
        title={named.name}
        figure={named.amount}
        details={[
          joinFacts(
            review.box_number,
            customer_balance && format.balance(customer_balance, 'payment.due'),
          ),
          joinFacts(
            review.agent_id ? review.collector_name : t('cash.office'),
            t(`method.${review.method}`),
            format.dayAndTime(review.paid_at),
          ),
          review.note,
          t('review.refusedBecause', { reason: reviewReason(review) }),
          review.decision_reason && t('review.decision', { reason: review.decision_reason }),
        ]}
        states={[review.state !== 'open' && review.state]}
        onPress={
          customer_name
            ? () => navigation.navigate('History', { id: review.customer_id })
            : undefined
        }
      >
        {review.state === 'open' && (
          <>
            <Button
              grows
              icon="close"
              label={t('review.reject')}
              disabled={decisions.busy}
              onPress={reject}
            />
            {customer_name && (
              <Button
                grows
                icon="check"
                label={t('review.accept')}
                disabled={decisions.busy}
                onPress={accept}
              />
            )}
          </>
        )}
      </Row>
    );
  };
  return (
    <Screen title={t('review.title')}>
      <Toolbar>
        <Choices
          label={t('review.title')}
          value={state}
          onChange={setState}
          options={REVIEW_STATES.map(value => ({ value, label: t(`review.tab.${value}`) }))}
        />
      </Toolbar>
      <List
        list={useReviews(state)}
        resetOn={state}
        renderRow={renderRow}
        empty={{ icon: 'check-all', text: t('review.empty') }}
      />
    </Screen>
  );
}
