import { z } from 'zod';

/** What a CSV import did or, in a dry run, would do. Rows are numbered as a spreadsheet numbers them. */
export const importReport = z.object({
  applied: z.int(),
  /** Rows that change nothing. */
  skipped: z.int(),
  errors: z.array(z.object({ row: z.int(), message: z.string() })),
  /** How many rows are bad, where `errors` holds only the first of them. */
  errorCount: z.int().optional(),
  /** The first rows that apply, as they were understood. */
  preview: z.array(z.object({ row: z.int(), cells: z.array(z.string()) })).optional(),
});
export type ImportReport = z.output<typeof importReport>;
