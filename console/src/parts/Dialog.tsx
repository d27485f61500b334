import { TriangleAlert } from 'lucide-react';
import { useId, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Button } from './Button';
import { Notice } from './status';
import { useCommonTexts } from './texts';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  wide?: boolean;
  warning?: boolean;
}

/** Open while it is mounted. The browser traps the focus, and gives it back afterwards. */
export function Dialog({ title, onClose, children, wide, warning }: DialogProps): ReactElement {
  const element = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useLayoutEffect(() => {
    const dialog = element.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  return createPortal(
    <dialog
      ref={element}
      aria-labelledby={titleId}
      className={`w-[calc(100%-1.5rem)] space-y-5 rounded-sheet bg-page p-5 sm:p-7 text-body ${wide ? 'max-w-2xl' : 'max-w-md'}`}
      onKeyDown={(event) => {
        // The browser's own handling of a second Escape closes a dialog without asking.
        if (event.key !== 'Escape' || event.nativeEvent.isComposing) return;
        event.preventDefault();
        event.stopPropagation();
        onClose();
      }}
      onCancel={(event) => event.preventDefault()}
    >
      {warning && <TriangleAlert size={40} className="mx-auto text-caution" />}
      <h2
        id={titleId}
        className={`break-words font-bold text-ink ${warning ? 'text-center text-base' : 'text-lg'}`}
      >
        {title}
      </h2>
      {children}
    </dialog>,
    document.body,
  );
}

interface ConfirmProps {
  question: string;
  confirmLabel: string;
  /** The dialog closes when it succeeds, and shows the reason when it throws. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
  /** Everyday work. Red is kept for what takes something away. */
  routine?: boolean;
}

export function ConfirmDialog({
  question,
  confirmLabel,
  onConfirm,
  onClose,
  children,
  routine,
}: ConfirmProps): ReactElement {
  const t = useCommonTexts();
  const [failure, setFailure] = useState<string>();

  async function confirm(): Promise<void> {
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setFailure((error as Error).message);
    }
  }

  return (
    <Dialog warning title={question} onClose={onClose}>
      {children && <div className="text-center text-muted">{children}</div>}
      {failure && <Notice tone="bad">{failure}</Notice>}
      <div className="flex flex-wrap gap-3 *:grow *:basis-32">
        <Button onClick={onClose}>{t('back')}</Button>
        <Button tone={routine ? 'main' : 'danger'} onClick={confirm}>
          {confirmLabel}
        </Button>
      </div>
    </Dialog>
  );
}
