import { wordedIn } from '@hometown-tax/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useLanguage } from '@/i18n';

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

/** A form checked by the same schema as the server's. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues?: NoInfer<DefaultValues<Input>>,
): SchemaForm<Input, Output> {
  return useForm({ resolver: zodResolver(schema, wordedIn[useLanguage()]), defaultValues });
}
