import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

const tones = {
  neutral: { colours: 'bg-field text-muted', Icon: Info },
  accent: { colours: 'bg-accent-soft text-accent', Icon: Info },
  cold: { colours: 'bg-cold-soft text-cold-text', Icon: Info },
  good: { colours: 'bg-good-soft text-good-text', Icon: CircleCheck },
  caution: { colours: 'bg-caution-soft text-caution-text', Icon: TriangleAlert },
  bad: { colours: 'bg-bad-soft text-bad-text', Icon: CircleAlert },
};

export type Tone = keyof typeof tones;

interface Props {
  tone?: Tone;
  children: ReactNode;
}

export function Badge({ tone = 'neutral', children }: Props): ReactElement {
  return (
    <span
      className={`inline-block whitespace-nowrap rounded-full px-3 py-1 text-xs font-bold ${tones[tone].colours}`}
    >
      {children}
    </span>
  );
}

export function Notice({ tone = 'neutral', children }: Props): ReactElement {
  const { colours, Icon } = tones[tone];
  return (
    <div
      role={tone === 'bad' ? 'alert' : undefined}
      className={`flex gap-3 rounded-card px-4 py-3 ${colours}`}
    >
      <Icon size={18} className="mt-0.5 shrink-0" />
      <div className="min-w-0 grow">{children}</div>
    </div>
  );
}

/** With no fraction, it shows work of unknown length. */
export function ProgressBar({ label, fraction }: { label: string; fraction?: number }): ReactElement {
  const percent = fraction === undefined ? undefined : Math.round(fraction * 100);
  return (
    <div className="space-y-1">
      <p className="flex justify-between text-muted">
        {label} {percent !== undefined && <span className="tabular-nums">{percent}%</span>}
      </p>
      <div role="progressbar" aria-label={label} aria-valuenow={percent} className="h-2 rounded-full bg-line">
        <div
          className={`h-full rounded-full bg-accent transition-[width] ${percent === undefined ? 'animate-pulse' : ''}`}
          style={{ width: `${percent ?? 100}%` }}
        />
      </div>
    </div>
  );
}
