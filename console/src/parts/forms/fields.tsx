import { japanDay, japanTimeOfDay } from '@hometown-tax/contract';
import { useId, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Select, type Option } from '../filters';
import { useCommonTexts } from '../texts';

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  /** Left blank, it is not sent. */
  optional?: boolean;
  /** Left blank, it is sent as null. */
  nullable?: boolean;
}

interface Binding {
  id: string;
  name: string;
  value: string;
  ref: (element: HTMLElement | null) => void;
  onChange: (event: { target: { value: string } }) => void;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

function Remarks({ id, hint, error }: { id: string; hint?: string; error?: string }): ReactElement {
  return (
    <div id={id} className="px-1 text-xs leading-relaxed">
      {error && (
        <p role="alert" className="font-bold text-bad-text">
          {error}
        </p>
      )}
      {hint && <p className="text-muted">{hint}</p>}
    </div>
  );
}

/** A label, a control bound to the enclosing form, and its hint and error. */
export function Field(props: FieldProps & { children: (binding: Binding) => ReactNode }): ReactElement {
  const { name, label, hint, optional, nullable, children } = props;
  const t = useCommonTexts();
  const id = useId();
  const { field, fieldState } = useController({ name });
  // The controller's own value falls back to the default once the field is left undefined.
  const value: unknown = useFormContext().getValues(name);
  const blank = nullable ? null : optional ? undefined : '';

  return (
    <div className="min-w-0 space-y-1">
      <label htmlFor={id} className="font-bold">
        {label}
      </label>
      {blank !== '' && <span className="ml-2 text-xs text-muted">{t('optional')}</span>}
      {children({
        id,
        name,
        ref: field.ref,
        value: String(value ?? ''),
        onChange: ({ target }) => field.onChange(target.value === '' ? blank : target.value),
        'aria-invalid': fieldState.invalid,
        'aria-describedby': `${id}-remarks`,
      })}
      <Remarks id={`${id}-remarks`} hint={hint} error={fieldState.error?.message} />
    </div>
  );
}

type InputProps = Pick<
  ComponentProps<'input'>,
  'type' | 'inputMode' | 'autoComplete' | 'placeholder' | 'disabled'
>;

/** For numbers give `inputMode="numeric"`: the contract reads them as typed. For a day, `type="date"`. */
export function TextField({
  name,
  label,
  hint,
  optional,
  nullable,
  ...input
}: FieldProps & InputProps): ReactElement {
  return (
    <Field {...{ name, label, hint, optional, nullable }}>
      {(binding) => <input autoComplete="off" {...input} {...binding} className="control block" />}
    </Field>
  );
}

export function TextAreaField({ rows = 5, ...field }: FieldProps & { rows?: number }): ReactElement {
  return (
    <Field {...field}>
      {(binding) => <textarea {...binding} rows={rows} className="control block rounded-card py-3" />}
    </Field>
  );
}

export function SelectField({
  options,
  none,
  ...field
}: FieldProps & { options: Option[]; none?: string }): ReactElement {
  const t = useCommonTexts();
  return (
    <Field {...field}>
      {(binding) => <Select {...binding} options={[{ value: '', label: none ?? t('choose') }, ...options]} />}
    </Field>
  );
}

const JAPAN_OFFSET = ':00+09:00';

/** The operator types Japan's time, and the form holds ISO 8601. */
export function DateTimeField(field: FieldProps): ReactElement {
  const inJapan = (instant: string): string =>
    instant.endsWith(JAPAN_OFFSET)
      ? instant.slice(0, -JAPAN_OFFSET.length)
      : `${japanDay(instant)}T${japanTimeOfDay(instant)}`;
  return (
    <Field {...field}>
      {({ value, onChange, ...binding }) => (
        <input
          {...binding}
          type="datetime-local"
          max="2199-12-31T23:59"
          className="control block"
          value={value && inJapan(value)}
          onChange={({ target }) =>
            onChange({ target: { value: target.value && target.value + JAPAN_OFFSET } })
          }
        />
      )}
    </Field>
  );
}

export function CheckboxField({
  name,
  label,
  hint,
}: Pick<FieldProps, 'name' | 'label' | 'hint'>): ReactElement {
  const id = useId();
  const { field, fieldState } = useController({ name });
  const { value, ...binding } = field;
  return (
    <div>
      <label className="flex min-h-11 cursor-pointer items-center gap-3 font-bold">
        <input
          {...binding}
          type="checkbox"
          checked={value === true}
          aria-invalid={fieldState.invalid}
          aria-describedby={id}
          className="size-5 shrink-0"
        />
        {label}
      </label>
      <Remarks id={id} hint={hint} error={fieldState.error?.message} />
    </div>
  );
}
