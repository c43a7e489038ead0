import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import type { CustomerRow } from '../../hooks/useCustomers';
import { toMoney } from '../../lib/domain/money';
import { joinFacts, useFormat } from '../../lib/format';
import { colors, size, space } from '../../lib/theme';

interface Props {
  customer: CustomerRow;
  onOpen(screen: 'Customer' | 'RecordPayment', id: string): void;
}

export const RoundRow = memo(function Door({ customer, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, name, box_number, address, balance, status, sync } = customer;
  const due = toMoney(balance);
  return (
    <View style={styles.row}>
      <TouchableRipple role="button" onPress={() => onOpen('Customer', id)} style={styles.customer}>
        <View style={styles.texts}>
          <Text variant="label" color={colors.cobalt}>
            {box_number}
          </Text>
          <Text variant="name" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" numberOfLines={1}>
            {joinFacts(address, customer.area_name)}
          </Text>
          {status === 'disconnected' && <Tag state={status} />}
          {sync && <Tag state={sync} />}
        </View>
      </TouchableRipple>
      {due > 0 ? (
        <TouchableRipple
          role="button"
          aria-label={t('round.collectFrom', { amount: format.money(due), name })}
          onPress={() => onOpen('RecordPayment', id)}
          style={[styles.end, styles.collect]}
        >
          <>
            <Text variant="label">{t('round.collect')}</Text>
            <Text variant="name">{` ${format.money(due)}`}</Text>
          </>
        </TouchableRipple>
      ) : (
        <View style={styles.end}>
          <View>
            <Tag state="paid" />
          </View>
          {due < 0 && <Text variant="detail">{format.balance(due)}</Text>}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.m,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  customer: { flex: 1 },
  texts: { paddingLeft: space.l, paddingRight: space.s, paddingVertical: 6 },
  end: {
    minWidth: 96,
    minHeight: size.mainButton,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  collect: {
    paddingHorizontal: space.m,
    borderRadius: size.corner,
    backgroundColor: colors.yellow,
  },
});
