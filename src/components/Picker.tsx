import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Dialog, Portal, TouchableRipple } from 'react-native-paper';
import { DialogFocus } from '../lib/device/DialogFocus';
import { fold } from '../lib/domain/search';
import { colors, dialogStyles, size, space } from '../lib/theme';
import { Button } from './Button';
import type { Option } from './Choices';
import { Icon } from './Icon';
import { SearchBar } from './SearchBar';
import { Text } from './Text';

const MOST_WITHOUT_SEARCH = 12;

export interface PickerProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange(value: T): void;
}

/** A dialog for choosing one of many. */
export function Picker<T>({
  label,
  options,
  value,
  onChange,
  onClose,
}: PickerProps<T> & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const renderOption = ({ item }: { item: Option<T> }): ReactElement => (
    <TouchableRipple
      role="radio"
      aria-label={item.label}
      aria-checked={item.value === value}
      onPress={() => {
        onClose();
        onChange(item.value);
      }}
    >
      <View style={styles.option}>
        <Icon name={item.value === value ? 'radiobox-marked' : 'radiobox-blank'} size={24} />
        <View style={styles.texts}>
          <Text variant="strong">{item.label}</Text>
          {item.detail ? <Text variant="detail">{item.detail}</Text> : null}
        </View>
      </View>
    </TouchableRipple>
  );
  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={dialogStyles.box}>
        <Dialog.Title>{label}</Dialog.Title>
        <DialogFocus onClose={onClose} />
        {options.length > MOST_WITHOUT_SEARCH && (
          <Dialog.Content style={styles.search}>
            <SearchBar hint={t('common.search')} onSearch={setQuery} />
          </Dialog.Content>
        )}
        <FlatList
          role="radiogroup"
          aria-label={label}
          data={options.filter(option => fold(option.label).includes(fold(query)))}
          keyExtractor={option => String(option.value)}
          renderItem={renderOption}
          keyboardShouldPersistTaps="handled"
          style={styles.list}
        />
        <View style={styles.actions}>
          <Button kind="link" label={t('common.cancel')} onPress={onClose} />
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: space.s },
  list: { flexGrow: 0, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.rule },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.target,
    paddingHorizontal: space.xl,
    paddingVertical: space.s,
  },
  texts: { flex: 1 },
  actions: { alignItems: 'flex-end', padding: space.s },
});
