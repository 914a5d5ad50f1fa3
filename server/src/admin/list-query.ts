import { searchTextSchema } from '@upwell/contract';
import * as z from 'zod/mini';

export const listQuerySchema = z.object({
  query: z._default(searchTextSchema, ''),
  pageNumber: z.catch(z.pipe(z.coerce.number(), z.int().check(z.positive())), 1),
});
export type ListQuery = z.output<typeof listQuerySchema>;
