import { colors, type ColorName } from '@theme/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** Read out, not shown. */
  label: string;
  tone?: ColorName;
  height?: number;
}

export function ProgressBar({ value, label, tone = 'accent', height = 10 }: ProgressBarProps): ReactElement {
  const share = Math.min(1, Math.max(0, value || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
    >
      <Bar
        progress={share}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors[tone]}
        unfilledColor={colors.line}
      />
    </View>
  );
}
