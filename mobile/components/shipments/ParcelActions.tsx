import type { Parcel } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, useConfirm } from '@/components/common';
import { useAppNavigation } from '@/routes/navigation';
import { showFailure, showToast } from '@/services/toast';
import { receiptConfirmation } from '@/store/shipments';

export function ParcelActions({ parcel }: { parcel: Parcel }): ReactElement | null {
  const { t } = useTranslation('shipments');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [confirmReceipt, { isLoading }] = receiptConfirmation.useMutation();
  const { id: parcelId, canChange, canReceive, canReport } = parcel;
  if (!canChange && !canReceive && !canReport) return null;

  async function markReceived(): Promise<void> {
    const question = {
      message: t('parcel.receivedQuestion'),
      detail: t('parcel.receivedDetail'),
      confirmLabel: t('parcel.received'),
    };
    if (!(await confirm(question))) return;
    await confirmReceipt({ params: { id: parcelId } })
      .unwrap()
      .then(() => showToast(t('parcel.receivedDone')), showFailure);
  }

  return (
    <View className="gap-1">
      {canChange && (
        <Button
          compact
          writes
          variant="outline"
          icon="create-outline"
          label={t('parcel.change')}
          onPress={() => navigation.navigate('ParcelPreferences', { parcelId })}
        />
      )}
      {canReceive && (
        <Button
          compact
          writes
          variant="outline"
          icon="checkmark"
          label={t('parcel.received')}
          busy={isLoading}
          onPress={markReceived}
        />
      )}
      {canReport && (
        <Button
          compact
          writes
          variant="link"
          label={t('parcel.report')}
          onPress={() => navigation.navigate('ParcelProblem', { parcelId })}
        />
      )}
    </View>
  );
}
