import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

interface DialogProps {
  visible: boolean;
  label: string;
  onClose: () => void;
  children: ReactNode;
}

// A browser gives the frame the focus, and would draw a square ring around the rounded card.
const frame = { width: '100%', maxWidth: 380, outlineStyle: 'solid', outlineWidth: 0 } as const;

function SpringIn({ children }: { children: ReactNode }): ReactElement {
  const scale = useSharedValue(0.85);
  useEffect(() => scale.set(withSpring(1, { duration: 350, dampingRatio: 0.6 })), [scale]);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }), [scale]);
  return <Animated.View style={[frame, style]}>{children}</Animated.View>;
}

/** A white card that springs in over the dimmed page. */
export function Dialog({ visible, label, onClose, children }: DialogProps): ReactElement | null {
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <ScrollView
        className="bg-scrim"
        contentContainerClassName="grow items-center justify-center px-5 py-16"
        keyboardShouldPersistTaps="handled"
      >
        <SpringIn>
          <View className="gap-4 rounded-sheet bg-page px-5 py-6">{children}</View>
        </SpringIn>
      </ScrollView>
    </Modal>
  );
}
