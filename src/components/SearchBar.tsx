import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { MAX_TEXT } from '../lib/domain/limits';
import { colors, size } from '../lib/theme';

export function SearchBar({
  hint,
  text,
  setText,
}: {
  hint: string;
  text: string;
  setText(text: string): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Searchbar
      aria-label={t('common.search')}
      searchAccessibilityLabel={hint}
      clearAccessibilityLabel={t('common.clear')}
      role="searchbox"
      icon="magnify"
      clearIcon="close"
      placeholder={hint}
      placeholderTextColor={colors.softInk}
      value={text}
      onChangeText={setText}
      maxLength={MAX_TEXT}
      autoCapitalize="none"
      autoCorrect={false}
      style={styles.bar}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    height: size.target,
    borderRadius: size.corner,
    backgroundColor: colors.wash,
  },
  input: { minHeight: size.target, paddingLeft: 0, color: colors.ink },
});
