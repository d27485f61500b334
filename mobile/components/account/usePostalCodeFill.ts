import { postalCode, type lookUpPostalCode, type ReplyOf } from '@hometown-tax/contract';
import { useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { postalCodeQuery } from '@/store/account';
import { useAppDispatch } from '@/store/hooks';

export type Place = ReplyOf<typeof lookUpPostalCode>['items'][number];

interface PostalCodeFill {
  /** The code is whole, but gave no place. */
  unknown: boolean;
  /** Places to pick from, when the town could not be filled in unasked. */
  choices: Place[];
  onTyped: () => Promise<void>;
  choose: (place: Place) => void;
}

/** Fills in the address fields under `prefix` as a postal code is typed. A street that the donor typed is kept. */
export function usePostalCodeFill(prefix: string): PostalCodeFill {
  const dispatch = useAppDispatch();
  const form = useFormContext<Record<string, string>>();
  const [unknown, setUnknown] = useState(false);
  const [choices, setChoices] = useState<Place[]>([]);
  const filledTown = useRef('');

  const typedCode = (): string | undefined =>
    postalCode.safeParse(form.getValues(`${prefix}postalCode`)).data;

  function fill(values: Record<string, string>): void {
    for (const [field, value] of Object.entries(values)) {
      form.setValue(prefix + field, value, { shouldDirty: true });
      form.clearErrors(prefix + field);
    }
  }

  function choose({ prefecture, city, town }: Place): void {
    fill({ prefecture, city, line1: town });
    filledTown.current = town;
    setChoices([]);
  }

  async function onTyped(): Promise<void> {
    setUnknown(false);
    setChoices([]);
    const code = typedCode();
    if (!code) return;
    const reply = await dispatch(postalCodeQuery.fetch({ body: { postalCode: code } })).catch(
      () => undefined,
    );
    if (typedCode() !== code) return;
    const places = reply?.items ?? [];
    const [first] = places;
    if (!first) return setUnknown(true);

    const street = form.getValues(`${prefix}line1`) ?? '';
    const streetIsTyped = street !== '' && street !== filledTown.current;
    if (places.length === 1 && !streetIsTyped) return choose(first);
    if (places.every(({ city }) => city === first.city))
      fill({ prefecture: first.prefecture, city: first.city });
    if (places.length > 1 || !street.startsWith(first.town)) setChoices(places);
  }

  return { unknown, choices, onTyped, choose };
}
