import {
  carrierNames,
  formatDueDates,
  formatTrackingNo,
  getDeskParcel,
  resendParcel,
  type DeskParcelDetail,
} from '@hometown-tax/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { useAction, useReply } from '@/api';
import { useFormats, useLanguage } from '@/i18n';
import { Button, ButtonLink, ConfirmDialog, Facts, Loaded, Page, Section, Table } from '@/parts';
import { AddressPanel } from './AddressPanel';
import { ParcelAttention } from './Attention';
import { useAttentionTexts } from './attentionTexts';
import { EventDialog } from './eventDialogs';
import { EventHistory } from './EventHistory';
import { ParcelContents, ParcelLink, ParcelStatus } from './ParcelStatus';
import { useTexts } from './texts';

function ParcelActions({ parcel }: { parcel: DeskParcelDetail }): ReactElement {
  const t = useTexts();
  const attention = useAttentionTexts();
  const navigate = useNavigate();
  const resend = useAction(resendParcel);
  const [dialog, setDialog] = useState<'event' | 'resend'>();
  const close = (): void => setDialog(undefined);
  return (
    <>
      <ButtonLink tone="quiet" to={`/donations/${parcel.donationId}`}>
        {t('donation')}
      </ButtonLink>
      {parcel.canResend && <Button onClick={() => setDialog('resend')}>{attention('resend')}</Button>}
      {parcel.endedAs !== 'cancelled' && (
        <Button tone="main" onClick={() => setDialog('event')}>
          {t('addEvent')}
        </Button>
      )}
      {dialog === 'event' && <EventDialog parcel={parcel} onClose={close} />}
      {dialog === 'resend' && (
        <ConfirmDialog
          routine
          question={attention('resendQuestion', { reference: parcel.reference })}
          confirmLabel={attention('resend')}
          onClose={close}
          onConfirm={async () => navigate(`/shipments/${(await resend({ params: { id: parcel.id } })).id}`)}
        >
          {attention('resendEffect')}
        </ConfirmDialog>
      )}
    </>
  );
}

function ParcelFacts({ parcel }: { parcel: DeskParcelDetail }): ReactElement {
  const t = useTexts();
  const format = useFormats();
  const language = useLanguage();
  const { carrier, carrierTrackingNo, trackingUrl, shipsOn } = parcel;
  const number = formatTrackingNo(carrierTrackingNo ?? '');
  const isUnshipped = !parcel.endedAs && ['scheduled', 'preparing'].includes(parcel.status);
  const facts: [string, ReactNode][] = [
    [t('status'), <ParcelStatus parcel={parcel} />],
    [t('gift'), <ParcelContents parcel={parcel} />],
    [t('supplier'), parcel.supplier],
    [t('withSupplier'), isUnshipped && t(parcel.withSupplier ? 'yes' : 'no')],
    [t('due'), formatDueDates(parcel, language)],
    [t('shipsOn'), shipsOn && format.date(shipsOn)],
    [t('carrier'), carrier && carrierNames[carrier][language]],
    [
      t('trackingNo'),
      trackingUrl ? (
        <a href={trackingUrl} target="_blank" rel="noreferrer" className="link">
          {number}
        </a>
      ) : (
        number
      ),
    ],
  ];
  return <Facts items={facts.filter(([, value]) => value)} />;
}

function ParcelDetail({ parcel }: { parcel: DeskParcelDetail }): ReactElement {
  const t = useTexts();
  const language = useLanguage();
  return (
    <div className="space-y-6">
      {parcel.attention.length > 0 && (
        <Section title={t('attention')}>
          <ParcelAttention items={parcel.attention} />
        </Section>
      )}
      <div className="grid items-start gap-6 lg:grid-cols-2">
        <Section title={t('parcel')}>
          <ParcelFacts parcel={parcel} />
        </Section>
        <Section title={t('address')} lead={t('addressLead')}>
          <AddressPanel key={parcel.attention.length} parcelId={parcel.id} />
        </Section>
      </div>
      <Section title={t('events')}>
        <EventHistory events={parcel.events} canRetract={parcel.endedAs !== 'cancelled'} />
      </Section>
      {parcel.siblings.length > 0 && (
        <Section title={t('siblings')}>
          <Table
            label={t('siblings')}
            rows={parcel.siblings}
            rowKey={({ id }) => id}
            columns={[
              { head: t('reference'), cell: (sibling) => <ParcelLink {...sibling} /> },
              { head: t('due'), cell: (sibling) => formatDueDates(sibling, language) },
              { head: t('status'), cell: (sibling) => <ParcelStatus parcel={sibling} /> },
            ]}
          />
        </Section>
      )}
    </div>
  );
}

export function ParcelPage(): ReactElement {
  const t = useTexts();
  const { id = '' } = useParams();
  const reply = useReply(getDeskParcel, { params: { id } });
  return (
    <Page
      title={reply.data?.reference ?? t('parcel')}
      backTo="/shipments"
      actions={reply.data && <ParcelActions parcel={reply.data} />}
    >
      <Loaded reply={reply}>{(parcel) => <ParcelDetail key={parcel.id} parcel={parcel} />}</Loaded>
    </Page>
  );
}
