import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, StaleNotice, Text } from '@/components/common';
import { Skeleton } from '@/components/skeletons';
import { accountQuery } from '@/store/session';

export function DonorHeading(): ReactElement {
  const { currentData: donor, error, isFetching, refetch } = accountQuery.useQuery();
  if (!donor && !isFetching) return <StaleNotice error={error} onRetry={refetch} />;
  return (
    <View className="flex-row items-center gap-4">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-highlight">
        <Icon name="person" size={30} />
      </View>
      <View className="flex-1">
        {donor ? (
          <>
            <Text variant="heading">{donor.displayName}</Text>
            <Text variant="small" tone="muted">
              {donor.email}
            </Text>
          </>
        ) : (
          <Skeleton
            bones={(width) => [
              [0, 0, width / 2, 18],
              [0, 28, width, 12],
            ]}
          />
        )}
      </View>
    </View>
  );
}
