import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Drawing, type DrawingName } from '../feedback/Drawing';
import { Dialog } from './Dialog';

interface OutcomeDialogProps {
  visible: boolean;
  message: string;
  drawing?: DrawingName;
  closeLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

export function OutcomeDialog({
  visible,
  message,
  drawing = 'success',
  closeLabel,
  onClose,
  children,
}: OutcomeDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog visible={visible} label={message} onClose={onClose}>
      <Drawing name={drawing} />
      <Text bold className="text-center">
        {message}
      </Text>
      {children}
      <Button label={closeLabel ?? t('close')} onPress={onClose} />
    </Dialog>
  );
}
