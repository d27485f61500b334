import { useRef, useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useBeforeUnload, useBlocker } from 'react-router';
import { ConfirmDialog, Dialog } from '../Dialog';
import { useCommonTexts } from '../texts';
import { Form, type FormProps } from './Form';
import type { SchemaForm } from './useSchemaForm';

function DiscardQuestion({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}): ReactElement {
  const t = useCommonTexts();
  return (
    <ConfirmDialog
      question={t('discardQuestion')}
      confirmLabel={t('discard')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/** Whether anything typed is unsaved. While it is, the browser asks before a reload. */
function useIsUnsaved<Input extends FieldValues, Output>(form: SchemaForm<Input, Output>): boolean {
  const isUnsaved = Object.keys(form.formState.dirtyFields).length > 0;
  useBeforeUnload((event) => isUnsaved && event.preventDefault());
  return isUnsaved;
}

/** A page's one form. It asks before the operator leaves it unsaved; `onSubmit` itself may navigate. */
export function PageForm<Input extends FieldValues, Output>(props: FormProps<Input, Output>): ReactElement {
  const isUnsaved = useIsUnsaved(props.form);
  const isSaving = useRef(false);
  const blocker = useBlocker(() => isUnsaved && !isSaving.current);

  async function save(values: Output): Promise<void> {
    isSaving.current = true;
    try {
      await props.onSubmit(values);
      props.form.reset(props.form.getValues());
    } finally {
      isSaving.current = false;
    }
  }

  return (
    <>
      <Form {...props} onSubmit={save} />
      {blocker.state === 'blocked' && <DiscardQuestion onDiscard={blocker.proceed} onClose={blocker.reset} />}
    </>
  );
}

interface FormDialogProps<Input extends FieldValues, Output> extends Omit<
  FormProps<Input, Output>,
  'onCancel'
> {
  title: string;
  onClose: () => void;
  wide?: boolean;
}

/** It closes once `onSubmit` succeeds, and asks before closing unsaved. */
export function FormDialog<Input extends FieldValues, Output>(
  props: FormDialogProps<Input, Output>,
): ReactElement {
  const { title, onClose, wide, onSubmit, ...rest } = props;
  const isUnsaved = useIsUnsaved(rest.form);
  const [isAsking, setIsAsking] = useState(false);
  const cancel = (): void => (isUnsaved ? setIsAsking(true) : onClose());

  async function save(values: Output): Promise<void> {
    await onSubmit(values);
    onClose();
  }

  return (
    <Dialog title={title} wide={wide} onClose={cancel}>
      <Form {...rest} onSubmit={save} onCancel={cancel} />
      {isAsking && <DiscardQuestion onDiscard={onClose} onClose={() => setIsAsking(false)} />}
    </Dialog>
  );
}
