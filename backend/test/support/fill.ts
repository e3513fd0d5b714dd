import { randomUUID } from 'node:crypto';

/** Adds `count` copies of a row under new ids, and gives those. */
export async function addCopies(db, table, row, count, fieldsOf = (_id) => ({})) {
  const ids = Array.from({ length: count }, () => randomUUID());
  for (let done = 0; done < count; done += 500) {
    const copies = ids.slice(done, done + 500).map((id) => ({ ...row, id, ...fieldsOf(id) }));
    await db.insertInto(table).values(copies).execute();
  }
  return ids;
}

/** Copies a table's one row until it holds `count`. */
export async function fill(db, table, count) {
  const row = await db.selectFrom(table).selectAll().executeTakeFirst();
  return [row.id, ...(await addCopies(db, table, row, count - 1))];
}
