import { colors } from '@theme/tokens';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useLargeText } from '@/services/useLargeText';
import { drawings, type DrawingName } from './drawings';

export type { DrawingName };

const SHORT_SCREEN = 640;

export function Drawing({ name }: { name: DrawingName }): ReactElement {
  // On a short screen, or with large text, the words and the button beneath need the room.
  const cramped = useWindowDimensions().height < SHORT_SCREEN;
  const scale = useLargeText() || cramped ? 0.6 : 1;
  return (
    <View aria-hidden className="self-center">
      <Svg width={160 * scale} height={128 * scale} viewBox="0 0 160 128">
        <Ellipse cx={80} cy={68} rx={62} ry={56} fill={colors['accent-soft']} />
        <Circle cx={136} cy={24} r={6} fill={colors.highlight} />
        <Circle cx={17} cy={100} r={3} fill={colors.accent} />
        <G stroke={colors.band} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          {drawings[name].map(([path, fill]) => (
            <Path key={path} d={path} fill={fill} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
