import type { ColorName } from '@theme/tokens';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useLargeText } from '@/services/useLargeText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface RowProps {
  title: string;
  detail?: string;
  /** Shown at the end, before the chevron. */
  value?: string;
  icon?: IconName;
  tone?: ColorName;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** For a row that opens in place, and leads to no other screen. */
  expanded?: boolean;
}

/** A plain row with a thin divider, as in Account. */
export function Row({
  title,
  detail,
  value,
  icon,
  tone = 'body',
  trailing,
  onPress,
  disabled,
  expanded,
}: RowProps): ReactElement {
  const stacked = useLargeText();
  const opensInPlace = expanded !== undefined;
  const chevron = opensInPlace ? (expanded ? 'chevron-up' : 'chevron-down') : 'chevron-forward';
  const look = `min-h-14 flex-row items-center gap-3 py-3 ${expanded ? '' : 'border-b border-line'}`;
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone={tone} />}
      <View className="flex-1">
        <Text tone={tone} bold={opensInPlace}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
        {stacked && value ? <Text tone="muted">{value}</Text> : null}
        {stacked && trailing ? <View className="items-start pt-2">{trailing}</View> : null}
      </View>
      {!stacked && value ? (
        <Text tone="muted" className="max-w-[45%] text-right">
          {value}
        </Text>
      ) : null}
      {!stacked && trailing}
      {trailing === undefined && onPress && <Icon name={chevron} size={18} tone="muted" />}
    </>
  );
  if (!onPress) return <View className={look}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-expanded={expanded}
      onPress={onPress}
      disabled={disabled}
      className={`${look} active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      {content}
    </Pressable>
  );
}

interface FactProps {
  label: string;
  value: ReactNode;
  bold?: boolean;
  tone?: ColorName;
}

/** A label and its value on one line, as on a receipt. */
export function Fact({ label, value, bold, tone }: FactProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 py-1.5">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text bold={bold} tone={tone} className="max-w-full shrink">
          {value}
        </Text>
      )}
    </View>
  );
}
