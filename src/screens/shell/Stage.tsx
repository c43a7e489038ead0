import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Icon } from '../../components/Icon';
import { QuestionHost } from '../../components/QuestionHost';
import { ToastHost } from '../../components/ToastHost';
import { useLocale } from '../../hooks/useLanguage';
import { colors, paperTheme, size } from '../../lib/theme';

const paperSettings = { icon: Icon };

interface Props {
  /** The company's, once it is known. */
  country: string | null;
  centred?: boolean;
  children: ReactNode;
}

/** The column that screens, dialogs and toasts appear in. */
export function Stage({ country, centred, children }: Props): ReactElement {
  useLocale(country);
  return (
    <PaperProvider theme={paperTheme} settings={paperSettings}>
      <View style={styles.window}>
        <View role="main" style={[styles.column, centred && styles.centred]}>
          {children}
          <ToastHost />
        </View>
      </View>
      <QuestionHost />
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.wash },
  column: { flex: 1, width: '100%', maxWidth: size.column, backgroundColor: colors.white },
  centred: { justifyContent: 'center' },
});
