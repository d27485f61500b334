import type { PostalAddress } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common';
import { addressLines } from './addressValues';

interface AddressTextProps {
  address: PostalAddress & { recipientName?: string; phone?: string };
  /** For an address that has no recipient, such as the donor's own. */
  name?: string;
}

export function AddressText({ address, name = address.recipientName }: AddressTextProps): ReactElement {
  return (
    <View className="shrink gap-0.5">
      {name ? <Text bold>{name}</Text> : null}
      <Text variant="small" tone="muted">
        {[...addressLines(address), address.phone].filter(Boolean).join('\n')}
      </Text>
    </View>
  );
}
