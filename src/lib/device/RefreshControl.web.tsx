import { useRef, type CSSProperties, type ReactElement, type TouchEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type RefreshControlProps } from 'react-native';
import { colors, space } from '../theme';

const PULL_PIXELS = 80;
const FILL: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };
const SPINNER = { padding: space.s };

/** react-native-web's own ignores the pull. The scroll view arrives as the child. */
export function RefreshControl({
  refreshing,
  onRefresh,
  children,
}: RefreshControlProps): ReactElement {
  const { t } = useTranslation();
  const startY = useRef(Infinity);
  const begin = ({ currentTarget, touches }: TouchEvent): void => {
    const isAtTop = currentTarget.lastElementChild?.scrollTop === 0;
    startY.current = (isAtTop && touches[0]?.clientY) || Infinity;
  };
  const end = ({ changedTouches }: TouchEvent): void => {
    if (!refreshing && (changedTouches[0]?.clientY ?? 0) - startY.current > PULL_PIXELS) {
      onRefresh?.();
    }
  };
  return (
    <div style={FILL} onTouchStartCapture={begin} onTouchEndCapture={end}>
      {refreshing && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.cobalt} style={SPINNER} />
      )}
      {children}
    </div>
  );
}
