import type { Parcel } from '@hometown-tax/contract';
import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@/store/api';
import { donationQuery } from '@/store/donations';
import { notificationSettingsQuery } from '@/store/notifications';

const POLL_MS = 2_000;

/** A push is what refreshes an open timeline, so with delivery pushes off it asks the server instead. */
export function useNewsWithoutPushes(awaited: Parcel | undefined): void {
  const isFocused = useIsFocused();
  const settings = notificationSettingsQuery.useQuery(undefined, { skip: !awaited }).currentData;
  donationQuery.useQuery(
    awaited && isFocused && settings?.shipment === false ? { params: { id: awaited.donationId } } : skipToken,
    { pollingInterval: POLL_MS, skipPollingIfUnfocused: true },
  );
}
