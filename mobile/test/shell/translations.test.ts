import { areas } from '@/i18n/areas';

const flatten = (sentences: object, prefix = ''): [string, string][] =>
  Object.entries(sentences).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const blanksIn = (sentence: string) => [...new Set(sentence.match(/{{\w+/g))].sort();

test.each(Object.entries(areas))(
  'every sentence of %s has both languages, with the same blanks to fill',
  (_area, { ja, en }) => {
    const blanks = (sentences: object) =>
      Object.fromEntries(
        flatten(sentences)
          .filter(([key]) => !key.endsWith('_one'))
          .map(([key, sentence]) => [key, blanksIn(sentence)]),
      );
    expect(blanks(en)).toEqual(blanks(ja));
  },
);
