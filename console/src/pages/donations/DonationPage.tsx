import {
  canMoveDonation,
  municipalityLabel,
  operatorGetDonation,
  parcelStatusNames,
  type OperatorDonation,
} from '@hometown-tax/contract';
import type { ReactElement, ReactNode } from 'react';
import { useParams } from 'react-router';
import { useReply } from '@/api';
import { useFormats, useLanguage } from '@/i18n';
import { ButtonLink, Facts, Loaded, Page, Section } from '@/parts';
import { CancelButton } from './CancelButton';
import { StateBadge } from './StateBadge';
import { useTexts } from './texts';

const REFUND_POLL_MS = 3000;

function DonationFacts({ donation }: { donation: OperatorDonation }): ReactElement {
  const t = useTexts();
  const format = useFormats();
  const facts: [string, ReactNode][] = [
    [t('state'), <StateBadge state={donation.state} />],
    [t('gift'), donation.giftTitle],
    [t('municipality'), municipalityLabel(donation.municipality, useLanguage())],
    [t('quantity'), donation.quantity],
    [t('amount'), format.yen(donation.amount)],
    [t('oneStop'), t(donation.oneStopRequested ? 'requested' : 'notRequested')],
    [t('createdAt'), format.dateTime(donation.createdAt)],
    [t('payBy'), donation.payBy && format.dateTime(donation.payBy)],
    [t('paidAt'), donation.paidAt && format.dateTime(donation.paidAt)],
    [t('paymentRef'), donation.paymentRef],
    [t('cancelledAt'), donation.cancelledAt && format.dateTime(donation.cancelledAt)],
    [t('cancelReason'), donation.cancelReason && t(`by_${donation.cancelReason}`)],
    [t('refund'), donation.refund && t(`refund_${donation.refund}`)],
  ];
  return <Facts items={facts.filter(([, value]) => value !== null)} />;
}

function Timeline({ timeline }: Pick<OperatorDonation, 'timeline'>): ReactElement {
  const t = useTexts();
  const format = useFormats();
  const language = useLanguage();
  return (
    <Section title={t('timeline')}>
      <ol className="divide-y divide-line">
        {timeline.map(({ status, occurredAt, dayOnly }, position) => (
          <li key={position} className="flex justify-between gap-4 py-2">
            {parcelStatusNames[status][language]}
            <span className="text-muted">
              {dayOnly ? format.date(occurredAt) : format.dateTime(occurredAt)}
            </span>
          </li>
        ))}
      </ol>
    </Section>
  );
}

export function DonationPage(): ReactElement {
  const t = useTexts();
  const { id = '' } = useParams();
  const reply = useReply(
    operatorGetDonation,
    { params: { id } },
    { refetchInterval: ({ state }) => state.data?.refund === 'due' && REFUND_POLL_MS },
  );
  const shown = reply.data;
  return (
    <Page
      title={shown?.receiptNo ?? t('donations')}
      backTo="/donations"
      actions={
        shown && (
          <>
            {shown.paidAt && (
              <ButtonLink tone="quiet" to="/shipments" state={shown.receiptNo}>
                {t('parcels')}
              </ButtonLink>
            )}
            {canMoveDonation(shown.state, 'cancelled') && (
              <CancelButton id={id} receiptNo={shown.receiptNo} />
            )}
          </>
        )
      }
    >
      <Loaded reply={reply}>
        {(donation) => (
          <div className="max-w-3xl space-y-6">
            <Section title={t('details')}>
              <DonationFacts donation={donation} />
            </Section>
            {donation.timeline.length > 0 && <Timeline timeline={donation.timeline} />}
          </div>
        )}
      </Loaded>
    </Page>
  );
}
