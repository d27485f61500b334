import {
  createGift,
  getManagedGift,
  shippingWindowFromText,
  updateGift,
  type GiftFields,
  type ManagedGift,
} from '@hometown-tax/contract';
import { hashKey } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useParams } from 'react-router';
import { useAction, useReply } from '@/api';
import { Loaded, Page } from '@/parts';
import { GiftForm } from './GiftForm';
import { useGiftTexts } from './texts';

const blankGift: Partial<GiftFields> = {
  description: '',
  shipWindow: '',
  window: null,
  temperature: 'ambient',
  parcelCount: 1,
  pictures: [],
  active: true,
};

export function NewGiftPage(): ReactElement {
  const t = useGiftTexts();
  const create = useAction(createGift);
  return (
    <Page title={t('newGift')} backTo="/gifts">
      <GiftForm start={blankGift} onSave={(body) => create({ body })} />
    </Page>
  );
}

const isSame = (a: unknown, b: unknown): boolean => hashKey([a]) === hashKey([b]);

/** Donors take stock while the form is open, so a field that was not touched must not be sent back. */
function changesTo(before: GiftFields, after: GiftFields): Partial<GiftFields> {
  const names = Object.keys(after) as (keyof GiftFields)[];
  const changed = names.filter((name) => !isSame(after[name], before[name]));
  // A new text that comes without a window has one read from it.
  if (changed.includes('shipWindow')) changed.push('window');
  return Object.fromEntries(changed.map((name) => [name, after[name]]));
}

function GiftEditor({ gift }: { gift: ManagedGift }): ReactElement {
  const update = useAction(updateGift);
  const window = isSame(gift.window, shippingWindowFromText(gift.shipWindow)) ? null : gift.window;
  const [start] = useState({ ...gift, window, municipalityCode: gift.municipality.code });
  return (
    <GiftForm
      start={start}
      onSave={(fields) => update({ params: { id: gift.id }, body: changesTo(start, fields) })}
    />
  );
}

export function EditGiftPage(): ReactElement {
  const t = useGiftTexts();
  const { id = '' } = useParams();
  return (
    <Page title={t('editGift')} backTo="/gifts">
      <Loaded reply={useReply(getManagedGift, { params: { id } }, { gcTime: 0 })}>
        {(gift) => <GiftEditor key={id} gift={gift} />}
      </Loaded>
    </Page>
  );
}
