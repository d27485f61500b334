import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/common';
import { showToast } from '@/services/toast';
import { useAppDispatch } from '@/store/hooks';
import { outdatedParcelsQuery, readdressing } from '@/store/shipments';

/** After a saved address is edited, offers to send its unshipped parcels to the new version. It never throws. */
export function useReaddressOffer(): (addressId: string) => Promise<void> {
  const { t } = useTranslation('shipments');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function offer(addressId: string): Promise<void> {
    const params = { id: addressId };
    const { items } = await dispatch(outdatedParcelsQuery.fetch({ params }));
    if (items.length === 0) return;

    const titles = [...new Set(items.map(({ giftTitle }) => giftTitle))].slice(0, 3);
    const withSupplier = items.filter((parcel) => parcel.withSupplier).length;
    const agreed = await confirm({
      message: t('readdress.question', { count: items.length }),
      detail: [
        ...titles,
        ...(withSupplier > 0 ? [t('readdress.withSupplier', { count: withSupplier })] : []),
      ].join('\n'),
      confirmLabel: t('readdress.confirm'),
      cancelLabel: t('readdress.keep'),
    });
    if (!agreed) return;
    const { requested } = await dispatch(
      readdressing.send({ params, body: { parcelIds: items.map(({ id }) => id) } }),
    );
    showToast(t(requested > 0 ? 'preferences.requestSent' : 'preferences.changed'));
  }

  return (addressId) => offer(addressId).catch(() => showToast(t('readdress.failed'), 'bad'));
}
