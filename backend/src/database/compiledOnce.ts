import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './openDatabase';

/**
 * For the queries behind the busiest requests, where building the SQL costs more than running it.
 * `build` gets each value's name in its place, and must bind nothing else.
 */
export function compiledOnce<Name extends string, Row>(
  names: Name[],
  build: (db: Database, values: Record<Name, string>) => Compilable<Row>,
): (db: Database, values: Record<Name, string>) => Promise<Row[]> {
  const placeholders = Object.fromEntries(names.map((name) => [name, `${name}`])) as Record<
    Name,
    string
  >;
  const compiled = new WeakMap<Database, CompiledQuery<Row>>();
  return async (db, values) => {
    const query = compiled.get(db) ?? build(db, placeholders).compile();
    compiled.set(db, query);
    const parameters = query.parameters.map((name) => values[name as Name]);
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
