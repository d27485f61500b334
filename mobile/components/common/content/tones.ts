import type { ColorName } from '@theme/tokens';

/** A soft fill, with a colour of text that keeps 4.5:1 on it. */
export const tones = {
  neutral: { fill: 'bg-field', text: 'muted' },
  accent: { fill: 'bg-accent-soft', text: 'accent' },
  highlight: { fill: 'bg-highlight-soft', text: 'body' },
  good: { fill: 'bg-good-soft', text: 'good-text' },
  bad: { fill: 'bg-bad-soft', text: 'bad-text' },
  caution: { fill: 'bg-caution-soft', text: 'caution-text' },
  cold: { fill: 'bg-cold-soft', text: 'cold-text' },
} as const satisfies Record<string, { fill: string; text: ColorName }>;

export type Tone = keyof typeof tones;
