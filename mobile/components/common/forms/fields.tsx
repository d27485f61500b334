import { createContext, useContext, type ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { Checkbox } from '../controls/Checkbox';
import type { ToggleProps } from '../controls/CheckboxFace';
import { FieldError } from '../controls/FieldFrame';
import { Input, type InputProps } from '../controls/Input';
import { Select, type SelectProps } from '../controls/Select';
import { Stepper, type StepperProps } from '../controls/Stepper';

/** Without `control`, a field binds to the FormScreen around it. */
export interface Bound<Typed extends FieldValues> {
  control?: Control<Typed, unknown, unknown>;
  name: Path<Typed>;
}

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'error'>;

export const SubmitContext = createContext<(() => void) | undefined>(undefined);

/** With `submits`, the keyboard's return key sends the form. */
export function TextField<Typed extends FieldValues>({
  control,
  name,
  submits,
  onChangeText,
  ...input
}: Bound<Typed> & Unbound<InputProps> & { submits?: boolean }): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const submit = useContext(SubmitContext);
  return (
    <Input
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...(submits && { returnKeyType: 'go', onSubmitEditing: submit })}
      {...input}
    />
  );
}

export function SelectField<Typed extends FieldValues, Value>({
  control,
  name,
  ...select
}: Bound<Typed> & Unbound<SelectProps<Value>>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select<Value>
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...select}
    />
  );
}

export function CheckboxField<Typed extends FieldValues>({
  control,
  name,
  ...checkbox
}: Bound<Typed> & Unbound<ToggleProps>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <Checkbox value={Boolean(field.value)} onChange={field.onChange} {...checkbox} />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

export function StepperField<Typed extends FieldValues>({
  control,
  name,
  ...stepper
}: Bound<Typed> & Unbound<StepperProps>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <Stepper value={Number(field.value ?? stepper.min)} onChange={field.onChange} {...stepper} />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
