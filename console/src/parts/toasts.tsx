import { CircleAlert, CircleCheck, X } from 'lucide-react';
import type { ReactElement } from 'react';
import { createStore } from '@/api/store';
import { useCommonTexts } from './texts';

interface Toast {
  key: number;
  message: string;
  failed: boolean;
}

const SHOWN_MS = 6000;
const shown = createStore<Toast[]>([]);
let count = 0;

const dismiss = (key: number): void => shown.set(shown.get().filter((toast) => toast.key !== key));

function show(message: string, failed: boolean): void {
  const key = ++count;
  shown.set([...shown.get().filter((toast) => toast.message !== message), { key, message, failed }]);
  // A failure stays until it is dismissed.
  if (!failed) setTimeout(() => dismiss(key), SHOWN_MS);
}

export const toast = (message: string): void => show(message, false);
export const toastFailure = (error: unknown): void => show((error as Error).message, true);

export function Toasts(): ReactElement {
  const t = useCommonTexts();
  return (
    <div role="status" className="fixed inset-x-5 bottom-20 z-10 mx-auto flex w-fit max-w-md flex-col gap-2">
      {shown.useValue().map(({ key, message, failed }) => (
        <div
          key={key}
          className="flex items-center gap-3 rounded-card bg-band py-1 pl-4 pr-1 text-page shadow-floating"
        >
          {failed ? (
            <CircleAlert className="shrink-0 text-bad" />
          ) : (
            <CircleCheck className="shrink-0 text-good" />
          )}
          <p className="min-w-0 grow break-words py-2">{message}</p>
          <button
            aria-label={t('close')}
            className="grid size-11 shrink-0 place-items-center rounded-full outline-highlight"
            onClick={() => dismiss(key)}
          >
            <X size={16} />
          </button>
        </div>
      ))}
    </div>
  );
}
