import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Footer } from '../../components/layout';
import { TapShield } from '../../components/TapShield';
import { Text } from '../../components/Text';
import { useIsSignedIn } from '../../hooks/WorkspaceProvider';
import { colors, size, space } from '../../lib/theme';
import { OfflineBanner } from './OfflineBanner';
import { ReceiptOffer } from './ReceiptOffer';
import { SyncButton } from './SyncButton';

interface Props {
  title: string;
  /** Controls at the header's end. */
  actions?: ReactNode;
  footer?: ReactNode;
  /** Leaves out the sync button and the receipt offer, as forms do. */
  plain?: boolean;
  children: ReactNode;
}

function ArrivalShield(): ReactElement | null {
  return useIsFocused() ? <TapShield /> : null;
}

export function Screen({ title, actions, footer, plain, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isTab = useNavigationState(state => state.type === 'tab');
  const isFirst = useNavigationState(state => state.routes[0]?.key === key);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const atWork = useIsSignedIn() && !plain;
  const goesBack = !isTab && !isFirst;
  return (
    <View
      style={[
        styles.screen,
        { paddingLeft: left, paddingRight: right },
        !isTab && { paddingBottom: bottom },
      ]}
    >
      <View style={[styles.header, { paddingTop: top }]}>
        {goesBack && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            color={colors.white}
            onPress={navigation.goBack}
          />
        )}
        <View style={[styles.title, !goesBack && styles.alone]}>
          <Text role="heading" variant="title" color={colors.white} numberOfLines={3}>
            {title}
          </Text>
        </View>
        {atWork && <SyncButton />}
        {actions}
      </View>
      <OfflineBanner />
      <View style={styles.screen}>
        <View style={styles.screen}>{children}</View>
        {atWork && <ReceiptOffer />}
        {footer && <Footer>{footer}</Footer>}
        <ArrivalShield />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    backgroundColor: colors.cobalt,
  },
  title: {
    flex: 1,
    minHeight: size.mainButton,
    paddingVertical: space.xs,
    justifyContent: 'center',
  },
  alone: { paddingLeft: space.m },
});
