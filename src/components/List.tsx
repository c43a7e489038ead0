import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { RefreshControl } from '../lib/device/RefreshControl';
import type { LoadedList } from '../lib/loading';
import { useRefreshing } from '../lib/useRefreshing';
import { Message, Unloaded, type MessageProps } from './Message';

const NOTHING: never[] = [];
// A browser takes any scroll for a drag, also the one back to the top while typing a search.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';
const STAY_AT_OFFSET = { disabled: true };

interface Props<T> {
  list: LoadedList<T>;
  renderRow(item: T): ReactElement;
  empty: MessageProps;
  header?: ReactElement;
  /** The list goes back to its top when this changes. */
  resetOn?: unknown;
}

/** A list with its loading, empty and failed states. It mounts only the rows in view. */
export function List<T extends { id: string }>({
  list,
  renderRow,
  empty,
  header,
  resetOn,
}: Props<T>): ReactElement {
  const view = useRef<FlashListRef<T>>(null);
  useEffect(() => view.current?.scrollToOffset({ offset: 0, animated: false }), [resetOn]);
  return (
    <FlashList
      ref={view}
      data={list.data ?? NOTHING}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        list.data && !list.failed ? <Message {...empty} /> : <Unloaded {...list} />
      }
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_KEYBOARD}
      tabIndex={0}
      refreshControl={<RefreshControl {...useRefreshing(list.refresh)} />}
    />
  );
}

/** A short page that can be pulled to refresh. */
export function Page({
  refresh,
  children,
}: {
  refresh(): Promise<void>;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...useRefreshing(refresh)} />}
    >
      {children}
    </ScrollView>
  );
}
