import type { Donation } from '@hometown-tax/contract';
import type { AppThunk } from '@/store';
import { donationTags, invalidateTags } from '@/store/api';
import { freshDonationQuery } from './calls';

export const OUTCOME_POLL_MS = 2000;
const MAX_POLLS = 8;

/**
 * Carries an unresolved payment through 3-D Secure and waits a while for its outcome.
 * The donation that it returns still has `openPayment` if the donor gave up, or the processor has not answered.
 */
export const followPayment =
  (started: Donation, showChallenge: (url: string) => Promise<boolean>): AppThunk<Promise<Donation>> =>
  async (dispatch) => {
    let donation = started;
    let challenged = false;
    for (let polls = 0; donation.openPayment && polls < MAX_POLLS; polls++) {
      if (donation.openPayment.status === 'challenge' && !challenged) {
        challenged = true;
        // Even a page that was closed early may have been answered, so there is one more look.
        if (!(await showChallenge(donation.openPayment.challengeUrl))) polls = MAX_POLLS;
      } else await new Promise((resolve) => setTimeout(resolve, OUTCOME_POLL_MS));

      const unknown: Donation = { ...donation, openPayment: { status: 'unknown' } };
      donation = await dispatch(freshDonationQuery.fetch({ params: { id: donation.id } })).catch(
        () => unknown,
      );
    }
    if (donation !== started) dispatch(invalidateTags([...donationTags]));
    return donation;
  };
