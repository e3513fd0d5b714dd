import { sql, type SelectQueryBuilder } from 'kysely';

export const PAGE_ROWS = 250;

/** The part of a list that follows `after`, or its first part. */
export interface Page<Item> {
  after?: Item;
}

/** A list in hand, or one that is read a page at a time while it is sent. */
export type List<Item> = Item[] | AsyncIterable<Item[]>;

/** Sorts a query by columns that never change, and cuts it to `page` if there is one. */
export function inOrder<Key extends string>(
  key: readonly Key[],
  page: Page<Record<Key, unknown>> | undefined,
): <Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
) => SelectQueryBuilder<Schema, From, Row> {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  return (query) => {
    const sorted = query.orderBy(columns);
    if (!page) return sorted;
    const { after } = page;
    if (!after) return sorted.limit(PAGE_ROWS);
    const values = sql.join(key.map((column) => after[column]));
    return sorted.where(sql<boolean>`(${columns}) > (${values})`).limit(PAGE_ROWS);
  };
}

/**
 * Reads the first page now, and any others when they are asked for. No connection is held between
 * pages, so a slow reader keeps nobody waiting.
 */
export async function readList<Item>(
  read: (page: Page<Item>) => Promise<Item[]>,
): Promise<List<Item>> {
  let items = await read({});
  async function* pages(): AsyncGenerator<Item[]> {
    while (items.length > 0) {
      yield items;
      items = await read({ after: items.at(-1) });
    }
  }
  return items.length < PAGE_ROWS ? items : pages();
}
