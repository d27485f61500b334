import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useOffline } from '@/store/offline';
import { Button, type ButtonProps } from '../controls/Button';
import { DoubleTapShield } from '../controls/DoubleTapShield';
import { Banner } from '../feedback/Banner';
import { OfflineNotice } from '../feedback/Offline';
import { Screen, type ScreenLayoutProps } from '../layout/Screen';
import { SubmitContext } from './fields';
import { useLeaveGuard } from './useLeaveGuard';
import { submitWith, type Save, type SchemaForm } from './useSchemaForm';

interface FormScreenProps<Typed extends FieldValues, Valid> extends Omit<
  ScreenLayoutProps,
  'footer' | 'scroll'
> {
  form: SchemaForm<Typed, Valid>;
  onSubmit: Save<Valid>;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  submitDisabled?: boolean;
  /** Keeps the button at the foot of the screen, for a long form. Otherwise it follows the fields. */
  pinSubmit?: boolean;
  /** Shown beneath the button. */
  below?: ReactNode;
  /** False where nothing worth keeping is typed. */
  guard?: boolean;
}

/** A screen with one form: it shows refusals, is disabled offline, and asks before typed text is lost. */
export function FormScreen<Typed extends FieldValues, Valid>({
  form,
  onSubmit,
  submitLabel,
  submitVariant,
  submitDisabled,
  pinSubmit,
  below,
  guard = true,
  children,
  ...screen
}: FormScreenProps<Typed, Valid>): ReactElement {
  const { t } = useTranslation();
  const offline = useOffline();
  const { errors, isDirty } = useFormState({ control: form.control });
  const [busy, setBusy] = useState(false);
  // Two presses can come before the render that disables the button.
  const sending = useRef(false);
  useLeaveGuard(guard && isDirty && !busy);

  const submit = (): void => {
    if (sending.current || offline || submitDisabled) return;
    sending.current = true;
    setBusy(true);
    void submitWith(form, onSubmit)().finally(() => {
      sending.current = false;
      setBusy(false);
    });
  };

  const { root, ...fieldErrors } = errors;
  const problem = root?.message ?? (Object.keys(fieldErrors).length > 0 && t('errors.fields'));
  // Pinned, a long refusal in large text would leave no room for the fields that it is about.
  const refusal = problem && (
    <ScrollView className={pinSubmit ? 'max-h-36 rounded-card' : ''} scrollEnabled={Boolean(pinSubmit)}>
      <Banner tone="bad" message={problem} />
    </ScrollView>
  );
  const action = (
    <View className="gap-3">
      {offline ? <OfflineNotice /> : refusal}
      <Button
        writes
        label={submitLabel}
        variant={submitVariant}
        busy={busy}
        disabled={submitDisabled}
        onPress={submit}
      />
      {pinSubmit && <DoubleTapShield />}
    </View>
  );

  return (
    <FormProvider {...form}>
      <SubmitContext value={submit}>
        <Screen {...screen} footer={pinSubmit ? action : undefined}>
          {children}
          {!pinSubmit && action}
          {below}
        </Screen>
      </SubmitContext>
    </FormProvider>
  );
}
