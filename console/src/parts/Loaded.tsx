import { Inbox, RotateCw } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import type { Reply } from '@/api';
import { Button } from './Button';
import { Notice } from './status';
import { useCommonTexts } from './texts';

/** Shows a skeleton, then the reply, or the reason and a way to try again. */
export function Loaded<Data>({
  reply,
  children,
}: {
  reply: Reply<Data>;
  children: (data: Data) => ReactNode;
}): ReactElement {
  const t = useCommonTexts();
  return (
    <>
      {reply.error && (
        <Notice tone="bad">
          <div className="flex flex-wrap items-start justify-between gap-3">
            {reply.error.message}
            <Button small icon={RotateCw} onClick={() => reply.refetch()}>
              {t('retry')}
            </Button>
          </div>
        </Notice>
      )}
      {reply.isPending && (
        <div role="progressbar" aria-label={t('loading')} className="animate-pulse space-y-2">
          {[1, 2, 3, 4, 5].map((row) => (
            <div key={row} className="h-12 rounded-tile bg-field" />
          ))}
        </div>
      )}
      {reply.data !== undefined && children(reply.data)}
    </>
  );
}

export function Empty({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="flex flex-col items-center gap-4 rounded-card border border-dashed border-line px-6 py-12 text-center text-muted">
      <span className="grid size-16 place-items-center rounded-full bg-highlight-soft text-body">
        <Inbox size={28} strokeWidth={1.5} />
      </span>
      {children}
    </div>
  );
}
