import { canMoveDonation, type Donation } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useConfirm } from '@/components/common';
import { useFormat } from '@/i18n';
import { showFailure, showToast } from '@/services/toast';
import { donationCancellation } from '@/store/donations';

export function CancelAction({ donation }: { donation: Donation }): ReactElement | null {
  const { t } = useTranslation('donations');
  const format = useFormat();
  const confirm = useConfirm();
  const [cancel, { isLoading }] = donationCancellation.useMutation();
  if (!canMoveDonation(donation.state, 'cancelled') || donation.cancelRequest === 'open') return null;

  async function askAndCancel(): Promise<void> {
    const withSupplier = donation.parcels.some((parcel) => parcel.withSupplier);
    const consequence = withSupplier ? 'withSupplier' : donation.paidAt ? 'paid' : 'unpaid';
    const agreed = await confirm({
      message: t('cancel.question'),
      detail: t(`cancel.${consequence}`, { amount: format.yen(donation.amount) }),
      cancelLabel: t('cancel.keep'),
      confirmLabel: t('cancel.confirm'),
      danger: true,
    });
    if (!agreed) return;
    const { state } = await cancel({ params: { id: donation.id } }).unwrap();
    showToast(t(state === 'cancelled' ? 'cancel.done' : 'cancel.requested'));
  }

  return (
    <Button
      writes
      variant="dangerLink"
      label={t('cancel.action')}
      busy={isLoading}
      onPress={() => askAndCancel().catch(showFailure)}
    />
  );
}
