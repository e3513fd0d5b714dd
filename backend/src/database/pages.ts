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
 * pages, so a slow reader keeps nobody waiting. A list whose owner was deleted meanwhile would seem
 * to end early, so `requireOwner` is called at the end to break it off.
 */
export async function readList<Item>(
  read: (page: Page<Item>) => Promise<Item[]>,
  requireOwner: () => Promise<unknown>,
): Promise<List<Item>> {
  let items = await read({});
  async function* pages(): AsyncGenerator<Item[]> {
    yield items;
    while (items.length === PAGE_ROWS) yield (items = await read({ after: items.at(-1) }));
    await requireOwner();
  }
  return items.length < PAGE_ROWS ? items : pages();
}

/** Those of `ids` that `read` finds, in that order. Past one page, each is read when asked for. */
export async function readByIds<Item extends { id: string }>(
  ids: string[],
  read: (ids: string[]) => Promise<Item[]>,
): Promise<List<Item>> {
  async function pageFrom(first: number): Promise<Item[]> {
    const wanted = ids.slice(first, first + PAGE_ROWS);
    const found = new Map((await read(wanted)).map((item) => [item.id, item]));
    return wanted.flatMap((id) => found.get(id) ?? []);
  }
  async function* pages(): AsyncGenerator<Item[]> {
    for (let first = 0; first < ids.length; first += PAGE_ROWS) yield pageFrom(first);
  }
  return ids.length <= PAGE_ROWS ? pageFrom(0) : pages();
}
