import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { debounce } from 'ts-debounce';
import { MAX_TEXT } from '../lib/domain/limits';
import { colors, size } from '../lib/theme';
import { TYPING_PAUSE_MS } from '../lib/typingPause';

/** Keeps the text to itself until typing pauses, so that a key redraws no list. `onSearch` must be stable. */
export function SearchBar({
  hint,
  onSearch,
}: {
  hint: string;
  onSearch(query: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useMemo(() => debounce(onSearch, TYPING_PAUSE_MS), [onSearch]);
  useEffect(() => () => search.cancel(), [search]);
  const type = (typed: string): void => {
    setText(typed);
    // It rejects when the screen closes first.
    search(typed.trim()).catch(() => undefined);
  };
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
      onChangeText={type}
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
