import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, type ColorName } from '@theme/tokens';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  /** Several names are drawn side by side. */
  name: IconName | IconName[];
  size?: number;
  tone?: ColorName;
}

const fontFamily = Ionicons.getFontFamily();
const glyphOf = (name: IconName): string => String.fromCodePoint(Number(Ionicons.glyphMap[name]));

/**
 * Decoration only: the control or text beside it carries the meaning. The font is loaded at start-up, so
 * this draws its glyphs directly; the library's component would check for the font at every mount.
 */
export function Icon({ name, size = 20, tone = 'body' }: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{ fontFamily, fontSize: size, color: colors[tone] }}
    >
      {[name].flat().map(glyphOf).join('')}
    </Text>
  );
}
