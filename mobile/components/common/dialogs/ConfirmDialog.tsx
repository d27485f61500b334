import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { DoubleTapShield } from '../controls/DoubleTapShield';
import { Dialog } from './Dialog';

export interface Question {
  message: string;
  /** More to read before deciding. */
  detail?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  /** Going on destroys something. */
  danger?: boolean;
}

export function ConfirmDialog({
  message,
  detail,
  confirmLabel,
  cancelLabel,
  danger,
  onAnswer,
}: Question & { onAnswer: (goOn: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog visible label={message} onClose={() => onAnswer(false)}>
      <View
        className={`h-14 w-14 items-center justify-center self-center rounded-full ${danger ? 'bg-bad-soft' : 'bg-caution-soft'}`}
      >
        <Icon name="warning" size={28} tone={danger ? 'bad' : 'caution'} />
      </View>
      <Text bold className="text-center">
        {message}
      </Text>
      {typeof detail === 'string' ? (
        <Text variant="small" tone="muted" className="text-center">
          {detail}
        </Text>
      ) : (
        detail
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="quiet"
          label={cancelLabel ?? t('back')}
          onPress={() => onAnswer(false)}
          className="min-w-[45%] max-w-full grow"
        />
        <Button
          variant={danger ? 'danger' : 'accent'}
          label={confirmLabel}
          onPress={() => onAnswer(true)}
          className="min-w-[45%] max-w-full grow"
        />
        <DoubleTapShield key={message} />
      </View>
    </Dialog>
  );
}
