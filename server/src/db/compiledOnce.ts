import type { Compilable, CompiledQuery, QueryResult } from 'kysely'
import type { Sql } from './store'

const SLOT = '\0slot:'

/**
 * For the queries of every submit and poll, where building the SQL cost as much as running it. `build` runs
 * once for each dialect, on stand-ins for its arguments, so it must not branch on them.
 */
export function compiledOnce<Args extends { [K in keyof Args]: string | number }, Row = unknown>(
  build: (sql: Sql, args: Args) => Compilable<Row>,
): (sql: Sql, args: Args) => Promise<QueryResult<Row>> {
  const standIns = new Proxy({}, { get: (_, name) => SLOT + String(name) }) as Args
  const byDialect = new WeakMap<object, CompiledQuery<Row>>()
  return (sql, args) => {
    const { adapter } = sql.getExecutor()
    const query = byDialect.get(adapter) ?? build(sql, standIns).compile()
    byDialect.set(adapter, query)
    const parameters = query.parameters.map((value) =>
      typeof value === 'string' && value.startsWith(SLOT)
        ? args[value.slice(SLOT.length) as keyof Args]
        : value,
    )
    return sql.executeQuery({ ...query, parameters })
  }
}
