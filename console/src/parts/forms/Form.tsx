import { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type Path } from 'react-hook-form';
import { ApiError } from '@/api';
import { Button } from '../Button';
import { Notice } from '../status';
import { useCommonTexts } from '../texts';
import type { SchemaForm } from './useSchemaForm';

const buttonRows = {
  end: 'flex flex-wrap justify-end pt-2',
  wide: 'grid auto-cols-fr grid-flow-col pt-2',
  pinned: 'flex justify-end border-t border-line py-3',
};

export interface FormProps<Input extends FieldValues, Output> {
  form: SchemaForm<Input, Output>;
  /** A refusal that it throws is shown beside its field, or else above the button. */
  onSubmit: (values: Output) => unknown;
  submitLabel?: string;
  onCancel?: () => void;
  buttons?: keyof typeof buttonRows;
  children: ReactNode;
}

export function Form<Input extends FieldValues, Output>(props: FormProps<Input, Output>): ReactElement {
  const t = useCommonTexts();
  const { form, onSubmit, submitLabel = t('save'), onCancel, buttons = 'end', children } = props;
  const [failure, setFailure] = useState<string>();

  async function submit(values: Output, element: HTMLFormElement): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const { message } = error as Error;
      const field = error instanceof ApiError ? error.field : undefined;
      const isShown = field !== undefined && element.elements.namedItem(field) !== null;
      if (isShown) form.setError(field as Path<Input>, { message }, { shouldFocus: true });
      else setFailure(message);
    }
  }

  return (
    <FormProvider {...form}>
      <form
        noValidate
        className="space-y-4"
        onSubmit={(event) => {
          // React hands a dialog's events to the form that opened it.
          event.stopPropagation();
          setFailure(undefined);
          const element = event.currentTarget;
          void form.handleSubmit((values) => submit(values, element))(event);
        }}
      >
        {children}
        <div className={`space-y-4 ${buttons === 'pinned' ? 'sticky bottom-0 bg-page' : ''}`}>
          {failure && <Notice tone="bad">{failure}</Notice>}
          <div className={`gap-3 ${buttonRows[buttons]}`}>
            {onCancel && <Button onClick={onCancel}>{t('cancel')}</Button>}
            <Button type="submit" tone="main" busy={form.formState.isSubmitting}>
              {submitLabel}
            </Button>
          </div>
        </div>
      </form>
    </FormProvider>
  );
}
