import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import type { Chosen } from './routes';

type Filter<Params> = Partial<Omit<Params, 'chosen'>>;

interface ListAddress<Params> extends Chosen {
  /** The same object until one of its values changes. */
  filter: Filter<Params>;
  setFilter(change: Filter<Params>): void;
  search(query: string): void;
}

/** Keeps a list's search, filters and order in its address, so that reload and Back restore them. */
export function useListAddress<Params extends Chosen & { q?: string }>(
  params: Params | undefined,
): ListAddress<Params> {
  const navigation = useNavigation<{ setParams(change: object): void }>();
  const { chosen, ...rest } = params ?? {};
  const values = JSON.stringify(rest);
  return {
    chosen,
    filter: useMemo(() => JSON.parse(values), [values]),
    setFilter: navigation.setParams,
    search: useCallback(query => navigation.setParams({ q: query || undefined }), [navigation]),
  };
}
