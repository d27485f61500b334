import { wordedIn } from '@hometown-tax/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useLanguage } from '@/i18n';
import { toApiError } from '@/services/apiError';

export type SchemaForm<Typed extends FieldValues, Valid> = UseFormReturn<Typed, unknown, Valid>;

/** A form that is checked by one of the contract's schemas, in the server's words. */
export function useSchemaForm<Typed extends FieldValues, Valid>(
  schema: z.ZodType<Valid, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): SchemaForm<Typed, Valid> {
  const resolver = zodResolver<Typed, unknown, Valid>(schema, wordedIn[useLanguage()]);
  return useForm<Typed, unknown, Valid>({ resolver, defaultValues });
}

/** Puts a refusal under the field that it names, or else above the form's button. */
export function showFormError<Typed extends FieldValues, Valid>(
  form: SchemaForm<Typed, Valid>,
  failure: unknown,
): void {
  const { field, message } = toApiError(failure);
  const isOnScreen = field && get(form.control._fields, `${field}._f.mount`) === true;
  if (isOnScreen) form.setError(field as Path<Typed>, { message }, { shouldFocus: true });
  else form.setError('root', { message });
}

/** Saves valid values. It throws on a refusal, and returns false if it stopped without saving. */
export type Save<Valid> = (values: Valid) => unknown;

/** The form's submit action: a failure is shown and keeps what was typed, and a success marks it as saved. */
export function submitWith<Typed extends FieldValues, Valid>(
  form: SchemaForm<Typed, Valid>,
  save: Save<Valid>,
): () => Promise<void> {
  const submit = form.handleSubmit(async (values) => {
    try {
      if ((await save(values)) !== false)
        form.reset(form.getValues(), { keepErrors: true, keepValues: true });
    } catch (failure) {
      showFormError(form, failure);
    }
  });
  return () => submit();
}
