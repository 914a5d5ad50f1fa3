import * as z from 'zod/mini';
import { opaqueStringSchema } from './fields.js';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from './limits.js';

const pageSizeSchema = z.pipe(
  z.coerce.number<number>(),
  z.int().check(z.minimum(1), z.maximum(MAX_PAGE_SIZE)),
);

export const pageQuerySchema = z.object({
  cursor: z.optional(opaqueStringSchema),
  limit: z._default(pageSizeSchema, DEFAULT_PAGE_SIZE),
});
export type PageRequest = z.input<typeof pageQuerySchema>;
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodMiniType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.nullable(z.string()) });
}
