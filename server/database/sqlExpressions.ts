import { sql, type Column, type SQL } from 'drizzle-orm';

/** Like `inArray`, with a single parameter for any number of `values`. */
export function equalsAny(column: Column, values: readonly (string | number)[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
