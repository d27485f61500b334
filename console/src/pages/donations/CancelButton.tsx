import { operatorCancelDonation } from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { useAction } from '@/api';
import { Button, ConfirmDialog, toast } from '@/parts';
import { useTexts } from './texts';

interface Props {
  id: string;
  receiptNo: string;
  small?: boolean;
}

export function CancelButton({ id, receiptNo, small }: Props): ReactElement {
  const t = useTexts();
  const cancel = useAction(operatorCancelDonation);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button small={small} tone={small ? 'quiet' : 'danger'} onClick={() => setIsAsking(true)}>
        {t('cancelDonation')}
      </Button>
      {isAsking && (
        <ConfirmDialog
          question={t('cancelQuestion', { receiptNo })}
          confirmLabel={t('cancelDonation')}
          onClose={() => setIsAsking(false)}
          onConfirm={async () => {
            const { state } = await cancel({ params: { id } });
            toast(t(state === 'cancelled' ? 'cancelled' : 'cancelRequested', { receiptNo }));
          }}
        >
          {t('cancelEffects')}
        </ConfirmDialog>
      )}
    </>
  );
}
