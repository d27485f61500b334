import { ChevronLeft } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useCommonTexts } from './texts';
import { useGoBack } from './useGoBack';

interface Props {
  title: string;
  /** One sentence on what this is for. */
  lead?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

function BackButton({ list }: { list: string }): ReactElement {
  const t = useCommonTexts();
  return (
    <button
      type="button"
      aria-label={t('back')}
      className="grid size-11 place-items-center rounded-full bg-field hover:bg-line"
      onClick={useGoBack(list)}
    >
      <ChevronLeft size={20} />
    </button>
  );
}

export function Page({ title, lead, actions, backTo, children }: Props & { backTo?: string }): ReactElement {
  const t = useCommonTexts();
  return (
    <div className="mx-auto max-w-6xl space-y-6">
      <title>{`${title} | ${t('console')}`}</title>
      <header className="flex flex-wrap items-center gap-4">
        {backTo && <BackButton list={backTo} />}
        <div className="min-w-0 grow basis-52">
          <h1 className="break-words text-2xl font-bold text-ink">{title}</h1>
          {lead && <p className="mt-1 text-muted">{lead}</p>}
        </div>
        {actions && <div className="flex flex-wrap gap-2">{actions}</div>}
      </header>
      {children}
    </div>
  );
}

export function Section({ title, lead, actions, children }: Props): ReactElement {
  return (
    <section className="min-w-0 space-y-4 rounded-card border border-line p-5">
      <div className="flex flex-wrap items-center gap-4">
        <div className="grow basis-48">
          <h2 className="text-base font-bold text-ink">{title}</h2>
          {lead && <p className="text-muted">{lead}</p>}
        </div>
        {actions}
      </div>
      {children}
    </section>
  );
}

export function Facts({ items }: { items: [label: string, value: ReactNode][] }): ReactElement {
  return (
    <dl className="divide-y divide-line">
      {items.map(([label, value]) => (
        <div key={label} className="gap-4 py-2 sm:flex">
          <dt className="w-36 shrink-0 text-muted">{label}</dt>
          <dd className="min-w-0 whitespace-pre-line break-words">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
