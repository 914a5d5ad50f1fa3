import { ApiError, idSchema, type Page } from '@upwell/contract';
import * as z from 'zod/mini';

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);

/** A time in a cursor: epoch milliseconds on the wire, a `Date` once decoded. */
export const cursorTimeSchema = z.pipe(
  z.int().check(z.minimum(0), z.maximum(MAX_TIMESTAMP_MS)),
  z.transform(milliseconds => new Date(milliseconds)),
);

/** The cursor of a list that is ordered by a time, then by id. */
export const timeCursorSchema = z.object({ time: cursorTimeSchema, id: idSchema });

export function decodeCursor<Schema extends z.ZodMiniType>(
  schema: Schema,
  cursor: string | undefined,
): z.output<Schema> | undefined {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw ApiError.forFields({ cursor: { code: 'invalid' } });
  }
}

interface PageOptions<Row, Item> {
  limit: number;
  toItem: (row: Row) => Item;
  toCursor: (row: Row) => object;
}

/** `rows` is the result of a query for `limit + 1` rows. The extra row shows that a page follows. */
export function buildPage<Row, Item>(
  rows: Row[],
  { limit, toItem, toCursor }: PageOptions<Row, Item>,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(toCursor(lastRow))).toString('base64url')
      : null,
  };
}

export function toTimeCursor(row: {
  createdAt: Date;
  id: string;
}): z.input<typeof timeCursorSchema> {
  return { time: row.createdAt.getTime(), id: row.id };
}
