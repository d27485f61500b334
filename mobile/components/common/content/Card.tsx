import { shadows } from '@theme/tokens';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface CardProps {
  children: ReactNode;
  /** With a soft shadow, for the one card that matters most on a screen. */
  raised?: boolean;
  onPress?: () => void;
  /** The name of a card that can be pressed, when its text would make a poor one. */
  label?: string;
  className?: string;
}

const shadow = { boxShadow: shadows.raised };

export function Card({ children, raised, onPress, label, className = '' }: CardProps): ReactElement {
  const look = `rounded-card border border-line bg-page p-4 ${className}`;
  const style = raised ? shadow : undefined;
  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`${look} active:opacity-70`}
      style={style}
    >
      {children}
    </Pressable>
  ) : (
    <View className={look} style={style}>
      {children}
    </View>
  );
}
