/**
 * A table split by the first character of the id. An immutable update copies the object that it
 * changes, so with thousands of UUIDs this makes a write about 16 times cheaper.
 */
export interface ShardedTable<Row> {
  shards: Record<string, Record<string, Row>>;
}

export function getRow<Row>(table: ShardedTable<Row>, id: string): Row | undefined {
  return table.shards[id.charAt(0)]?.[id];
}

/** The shard that holds `id`, created if missing. For reducers only. */
export function ensureShard<Row>(table: ShardedTable<Row>, id: string): Record<string, Row> {
  return (table.shards[id.charAt(0)] ??= {});
}

export function listRows<Row>(table: ShardedTable<Row>): Row[] {
  return Object.values(table.shards).flatMap(shard => Object.values(shard));
}
