import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { SendButtons } from '../../components/SendButtons';
import { Text } from '../../components/Text';
import { useKnownCustomers } from '../../hooks/useCustomers';
import { useMessages } from '../../hooks/useMessages';
import { useFormat } from '../../lib/format';
import type { Receipt } from '../../lib/messages';
import { offerReceipt, useReceiptOffer } from '../../lib/receiptOffer';
import { space, tones } from '../../lib/theme';

function withdrawOnLeaving(): () => void {
  return () => offerReceipt(null);
}

function Offer({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const messages = useMessages();
  // The server's answer may know of a bill or a payment that the phone did not.
  const balanceLeft = useKnownCustomers().find(receipt.customer.id)?.balance ?? receipt.balanceLeft;
  return (
    <View aria-live="polite" style={styles.offer}>
      <View style={styles.texts}>
        <Text variant="label" color={tones.good.ink}>
          {t('receipt.saved', { amount: format.money(receipt.amount) })}
        </Text>
        <Text variant="detail" color={tones.good.ink}>
          {t('receipt.offer')}
        </Text>
      </View>
      <SendButtons
        what="receipt"
        iconsOnly
        channels={messages.receipt({ ...receipt, balanceLeft })}
      />
      <IconButton icon="close" label={t('receipt.decline')} onPress={() => offerReceipt(null)} />
    </View>
  );
}

/** Offers the receipt of the payment just saved, until the user moves on. */
export function ReceiptOffer(): ReactElement | null {
  const { receipt } = useReceiptOffer();
  const isFocused = useIsFocused();
  useFocusEffect(withdrawOnLeaving);
  return receipt && isFocused ? <Offer receipt={receipt} /> : null;
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingVertical: space.xs,
    borderTopWidth: 2,
    borderColor: tones.good.ink,
    backgroundColor: tones.good.tint,
  },
  texts: { flex: 1 },
});
