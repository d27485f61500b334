import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, type ColorName } from '@theme/tokens';
import type { ReactElement } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'body' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}
