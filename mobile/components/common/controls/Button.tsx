import { colors, type ColorName } from '@theme/tokens';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useOffline } from '@/store/offline';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';

const variants = {
  main: { look: 'bg-ink', text: 'page' },
  accent: { look: 'bg-accent', text: 'page' },
  danger: { look: 'bg-bad-text', text: 'page' },
  quiet: { look: 'bg-field', text: 'body' },
  outline: { look: 'border border-body bg-page', text: 'body' },
  link: { look: '', text: 'accent' },
  dangerLink: { look: '', text: 'bad-text' },
} as const satisfies Record<string, { look: string; text: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** 44 points high, with smaller text. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** It changes something on the server, so it is disabled while offline. */
  writes?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'main',
  icon,
  compact,
  busy,
  disabled,
  writes,
  className = '',
}: ButtonProps): ReactElement {
  const offline = useOffline();
  const unavailable = disabled || (writes && offline);
  const { look, text } = variants[variant];
  const size = !look ? 'min-h-11 min-w-11' : compact ? 'min-h-11 px-4 py-1.5' : 'min-h-[52px] px-4 py-2';
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={Boolean(unavailable || busy)}
      onPress={() => void onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-pill active:opacity-70 ${size} ${look} ${unavailable ? 'opacity-40' : ''} ${className}`}
    >
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator color={colors[text]} />
        </View>
      ) : (
        icon && <Icon name={icon} size={18} tone={text} />
      )}
      <Text variant={compact ? 'small' : 'body'} bold tone={text} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** Read out, not shown. */
  label: string;
  onPress: () => unknown;
  tone?: ColorName;
  /** Without the pale round ground. */
  bare?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, bare, disabled }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${bare ? '' : 'bg-field'} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Pressable>
  );
}
