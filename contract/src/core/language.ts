export const languages = ['ja', 'en'] as const;
export type Language = (typeof languages)[number];

/** One sentence in every language. */
export type Wording = Readonly<Record<Language, string>>;
