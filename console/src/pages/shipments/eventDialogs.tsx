import {
  addShipmentEvent,
  carrierNames,
  carriers,
  parcelStatusNames,
  retractShipmentEvent,
  shipmentEventFields,
  shipmentStatuses,
  updateParcels,
  type ParcelSummary,
  type RecordedEvent,
  type ReplyOf,
} from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useAction } from '@/api';
import { useLanguage } from '@/i18n';
import { DateTimeField, FormDialog, SelectField, TextField, toast, useSchemaForm } from '@/parts';
import { useTexts } from './texts';

function EventFields({ withTrackingNo }: { withTrackingNo?: boolean }): ReactElement {
  const t = useTexts();
  const language = useLanguage();
  return (
    <>
      <SelectField
        name="status"
        label={t('status')}
        options={shipmentStatuses.map((value) => ({ value, label: parcelStatusNames[value][language] }))}
      />
      <SelectField
        optional
        name="carrier"
        label={t('carrier')}
        options={carriers.map((value) => ({ value, label: carrierNames[value][language] }))}
      />
      {withTrackingNo && <TextField optional name="carrierTrackingNo" label={t('trackingNo')} />}
      <DateTimeField optional name="occurredAt" label={t('occurredAt')} hint={t('occurredAtHint')} />
    </>
  );
}

export function EventDialog({
  parcel,
  onClose,
}: {
  parcel: ParcelSummary;
  onClose: () => void;
}): ReactElement {
  const t = useTexts();
  const add = useAction(addShipmentEvent);
  const form = useSchemaForm(shipmentEventFields, { carrier: parcel.carrier ?? undefined });
  return (
    <FormDialog
      title={t('updateOne', { reference: parcel.reference })}
      submitLabel={t('record')}
      form={form}
      onClose={onClose}
      onSubmit={async ({ occurredAt, ...event }) => {
        const body = { ...event, occurredAt: occurredAt?.toISOString(), parcel: parcel.id };
        toast(t((await add({ params: { id: parcel.donationId }, body })).eventOutcome));
      }}
    >
      <EventFields withTrackingNo />
    </FormDialog>
  );
}

export type BulkResult = ReplyOf<typeof updateParcels>;

interface BulkProps {
  parcelIds: string[];
  onDone: (result: BulkResult) => void;
  onClose: () => void;
}

export function BulkEventDialog({ parcelIds, onDone, onClose }: BulkProps): ReactElement {
  const t = useTexts();
  const update = useAction(updateParcels);
  const form = useSchemaForm(shipmentEventFields, {});
  return (
    <FormDialog
      title={t('updateSelected', { number: parcelIds.length })}
      submitLabel={t('record')}
      form={form}
      onClose={onClose}
      onSubmit={async ({ occurredAt, ...event }) =>
        onDone(await update({ body: { ...event, occurredAt: occurredAt?.toISOString(), parcelIds } }))
      }
    >
      <EventFields />
    </FormDialog>
  );
}

export function RetractDialog({
  event,
  onClose,
}: {
  event: RecordedEvent;
  onClose: () => void;
}): ReactElement {
  const t = useTexts();
  const language = useLanguage();
  const retract = useAction(retractShipmentEvent);
  const form = useSchemaForm(retractShipmentEvent.body, { reason: '' });
  return (
    <FormDialog
      title={t('retractTitle', { status: parcelStatusNames[event.status][language] })}
      submitLabel={t('retract')}
      form={form}
      onClose={onClose}
      onSubmit={async (body) => {
        await retract({ params: { id: event.id }, body });
        toast(t('retracted'));
      }}
    >
      <TextField name="reason" label={t('reason')} hint={t('reasonHint')} />
    </FormDialog>
  );
}
