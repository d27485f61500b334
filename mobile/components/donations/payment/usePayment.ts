import {
  CONFIRMATION_NEEDED,
  isPaid,
  type CardDetails,
  type Donation,
  type PaymentRequest,
} from '@hometown-tax/contract';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaymentConfirmation } from '@/components/deduction/usePaymentConfirmation';
import { toApiError, type ApiError } from '@/store/api';
import { donationPayment, followPayment, freshDonationQuery } from '@/store/donations';
import { useAppDispatch } from '@/store/hooks';
import type { PaymentOptions } from './cardValues';
import { useCardPage } from './useCardPage';
import { useIdempotencyKey } from './useIdempotencyKey';

interface Intent {
  municipalityCode: string;
  amount: number;
  /** Known once the donation exists. */
  donationId?: string;
  /** Without it, the card is entered on the processor's page. */
  card?: CardDetails;
  /** Gives the donation to pay. It is called only once the donor has confirmed and given a card. */
  prepare: () => Promise<string>;
}

/** Its message says why nothing was charged. */
export const NOT_CHARGED = 'not_charged';

interface Payment {
  /**
   * Resolves to the donation once it is paid, or its outcome will take a while; to null if the donor
   * went back. Otherwise it rejects with an `ApiError`.
   */
  pay: (intent: Intent) => Promise<Donation | null>;
  /** Render it: the processor's page, while one is open. */
  cardSheet: ReactElement | null;
}

export function usePayment(options: PaymentOptions): Payment {
  const { t } = useTranslation('donations');
  const dispatch = useAppDispatch();
  const { confirmBeforePaying, confirmRefusal } = usePaymentConfirmation();
  const cardPage = useCardPage();
  const withKey = useIdempotencyKey();
  // Kept until the server has answered for it, so that a retry is the same request.
  const unspentToken = useRef<string>(undefined);

  async function enterCardOnPage(): Promise<string | undefined> {
    unspentToken.current ??=
      (await cardPage.open(options.cardEntryUrl, t('card.entryTitle')))?.get('token') ?? undefined;
    return unspentToken.current;
  }

  async function charge(id: string, body: PaymentRequest): Promise<Donation | null> {
    const request = { params: { id }, body };
    try {
      return await withKey(request, (headers) => dispatch(donationPayment.send({ ...request, headers })));
    } catch (failure) {
      const error = toApiError(failure);
      if (error.code === 'payment_in_progress') return dispatch(freshDonationQuery.fetch({ params: { id } }));
      if (error.status === 0 || error.status >= 500)
        throw { ...error, message: t('pay.noAnswer') } satisfies ApiError;
      if (error.code !== CONFIRMATION_NEEDED) throw error;
      const acknowledgedWarnings = await confirmRefusal(error.details);
      return acknowledgedWarnings && charge(id, { ...body, acknowledgedWarnings });
    }
  }

  const showChallenge = async (url: string): Promise<boolean> =>
    (await cardPage.open(url, t('card.challengeTitle'))) !== null;

  async function pay({ card, prepare, ...intended }: Intent): Promise<Donation | null> {
    const acknowledgedWarnings = await confirmBeforePaying(intended);
    if (!acknowledgedWarnings) return null;
    const token = card ? undefined : await enterCardOnPage();
    if (!card && !token) return null;
    const started = await charge(await prepare(), { card, token, acknowledgedWarnings });
    if (!started) return null;
    unspentToken.current = undefined;

    const donation = await dispatch(followPayment(started, showChallenge));
    if (
      isPaid(donation.state) ||
      donation.state === 'cancelled' ||
      donation.openPayment?.status === 'unknown'
    )
      return donation;
    throw {
      status: 402,
      code: NOT_CHARGED,
      message: donation.failureReason ?? t('pay.notCompleted'),
    } satisfies ApiError;
  }

  return { pay, cardSheet: cardPage.sheet };
}
