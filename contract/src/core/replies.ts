import { z } from 'zod';

export const PAGE_SIZE = 20;

/** `page` is the `nextPage` of the reply before. */
export const pageQuery = z.object({ page: z.string().max(300).optional() });

export const listOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextPage: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextPage: z.string().nullable() });

export interface List<Item> {
  items: Item[];
  nextPage: string | null;
}

export const emptyReply = z.object({});

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional(),
    /** Figures that a client needs in order to go on, such as a changed amount. */
    details: z.record(z.string(), z.unknown()).optional(),
  }),
});
export type ErrorReply = z.output<typeof errorReply>;
