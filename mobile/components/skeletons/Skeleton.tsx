import { colors, radii } from '@theme/tokens';
import { useState, type ReactElement } from 'react';
import ContentLoader, { Rect } from 'react-content-loader/native';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

export type Bone = [x: number, y: number, width: number, height: number, radius?: number];

/** Grey shapes in the place of what is loading. `bones` is given the width there is. */
export function Skeleton({ bones }: { bones: (width: number) => Bone[] }): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(280);
  const shapes = bones(width);
  const height = Math.max(...shapes.map(([, y, , tall]) => y + tall));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className="overflow-hidden"
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      {/* In a browser the shimmer would be drawn by JavaScript, frame by frame, just when it is busiest. */}
      <ContentLoader
        animate={Platform.OS !== 'web'}
        width={width}
        height={height}
        backgroundColor={colors.field}
        foregroundColor={colors.line}
      >
        {shapes.map(([x, y, wide, tall, radius = radii.small], index) => (
          <Rect key={index} x={x} y={y} width={wide} height={tall} rx={radius} ry={radius} />
        ))}
      </ContentLoader>
    </View>
  );
}
