import { draftStorage } from '@/services/draftStorage';
import { onSignOut } from '../session';
import type { TypedInputs } from './typedInputs';

type ByYear = Partial<Record<number, TypedInputs>>;

let stored: Promise<ByYear> | undefined;

const read = (): Promise<ByYear> =>
  (stored ??= draftStorage
    .read()
    .then((text) => JSON.parse(text ?? '{}') as ByYear)
    .catch(() => ({})));

/** Each change waits for the one before. If the device cannot keep it, it lasts until the app closes. */
function change(edit: (before: ByYear) => ByYear): void {
  stored = read().then(async (before) => {
    const after = edit(before);
    const text = JSON.stringify(after);
    await (text === '{}' ? draftStorage.remove() : draftStorage.write(text)).catch(() => undefined);
    return after;
  });
}

/** What was typed and not saved, by year. It outlives the screen, signing in and closing the app. */
export const drafts = {
  get: async (year: number): Promise<TypedInputs | undefined> => (await read())[year],
  set: (year: number, typed: TypedInputs): void => change((before) => ({ ...before, [year]: typed })),
  delete: (year: number): void => change((before) => ({ ...before, [year]: undefined })),
};

onSignOut(() => change(() => ({})));
