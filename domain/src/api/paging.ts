import { z } from 'zod';
import { text } from './fields';

export const DEFAULT_PAGE_SIZE = 50;

export const paging = z.object({
  limit: z.coerce.number<number>().int().min(1).max(500).optional(),
  cursor: text(1000).optional(),
});
export type Paging = z.infer<typeof paging>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item): z.ZodType<Page<z.output<Item>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
