import { MAX_PAGE } from '../lib/domain/limits';
import type { Page } from '../lib/domain/types/http';
import { having, type Client } from './client';

/** A read that the phone keeps for offline use. */
export interface Query<T> {
  key: string;
  /** Set where the answer sums payments, so that it cannot show which of them it holds. */
  sums?: boolean;
  fetch(client: Client): Promise<T>;
}

export type PagedQuery<T> = (cursor?: string) => Query<Page<T>>;

export function getQuery<T>(
  url: string,
  provingKey: keyof T & string,
  params: object = {},
): Query<T> {
  return {
    key: url + JSON.stringify(params),
    fetch: client => client<T>({ url, params, accepts: having(provingKey) }),
  };
}

export function pagedQuery<T>(url: string, params: object = {}): PagedQuery<T> {
  return cursor => getQuery<Page<T>>(url, 'items', { ...params, cursor });
}

/** Every page of a list that stays short. */
export function wholeListQuery<T>(url: string, params: object = {}): Query<T[]> {
  const page = pagedQuery<T>(url, { ...params, limit: MAX_PAGE });
  return {
    key: `all:${page().key}`,
    async fetch(client) {
      const items: T[] = [];
      let cursor: string | undefined;
      do {
        const answer = await page(cursor).fetch(client);
        items.push(...answer.items);
        cursor = answer.next_cursor ?? undefined;
      } while (cursor);
      return items;
    },
  };
}
