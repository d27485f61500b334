import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '@/components/common';

interface DisclosureProps {
  title: string;
  detail?: string;
  startsOpen?: boolean;
  children: ReactNode;
}

/** A row that opens to show more. */
export function Disclosure({ title, detail, startsOpen = false, children }: DisclosureProps): ReactElement {
  const [open, setOpen] = useState(startsOpen);
  return (
    <View className="border-b border-line">
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-12 flex-row items-center gap-3 py-2.5 active:opacity-60"
      >
        <View className="flex-1">
          <Text bold>{title}</Text>
          {detail ? (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
      </Pressable>
      {open && <View className="gap-3 pb-4">{children}</View>}
    </View>
  );
}
