import { japanDay } from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import { shareFile } from '@/services/sharing';
import { showFailure } from '@/services/toast';
import { useAppDispatch } from '@/store/hooks';
import { dataDownload } from '@/store/privacy';

export function DownloadButton(): ReactElement {
  const { t } = useTranslation('privacy');
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);

  async function download(): Promise<void> {
    setBusy(true);
    try {
      const data = await dispatch(dataDownload.send());
      const name = `hometown-tax-${japanDay(data.exportedAt)}.json`;
      await shareFile({ name, mimeType: 'application/json', text: JSON.stringify(data, null, 2) });
    } catch (failure) {
      showFailure(failure);
    } finally {
      setBusy(false);
    }
  }

  return (
    <Button
      writes
      variant="outline"
      icon="download-outline"
      label={t('download')}
      busy={busy}
      onPress={download}
    />
  );
}
