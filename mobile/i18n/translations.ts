import type { Language } from '@hometown-tax/contract';

interface Sentences {
  readonly [key: string]: string | Sentences;
}

/** English must have every Japanese key; it may add singular forms (`_one`), which Japanese has none of. */
type Matching<Japanese> = {
  [Key in keyof Japanese]: Japanese[Key] extends string ? string : Matching<Japanese[Key]>;
} & { [singular: `${string}_one`]: string };

export const translations = <Japanese extends Sentences>(both: {
  ja: Japanese;
  en: NoInfer<Matching<Japanese>>;
}): Record<Language, Japanese> => both as Record<Language, Japanese>;
