import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../content/Text';
import { IconButton } from '../controls/Button';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** False when the content scrolls by itself; it then gets no margins. */
  scroll?: boolean;
  /** As tall as the screen allows, which a list needs. */
  tall?: boolean;
  children: ReactNode;
}

/** A panel at the foot of the dimmed page, for filters and short forms. */
export function Sheet({
  visible,
  title,
  onClose,
  footer,
  scroll = true,
  tall,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS presents no modal while another fades out, and 3-D Secure follows the card's sheet at once.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className={tall ? '' : 'grow'}
          style={{ minHeight: insets.top + 32 }}
        />
        <View
          className={`w-full max-w-[640px] self-center rounded-t-sheet bg-page ${tall ? 'flex-1' : 'shrink'}`}
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center gap-2 py-3 pl-5 pr-4">
            <Text variant="heading" role="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-5 pb-5">
              {children}
            </ScrollView>
          ) : (
            <View className={tall ? 'flex-1' : 'shrink'}>{children}</View>
          )}
          {footer ? <View className="gap-2 border-t border-line px-5 py-3">{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
