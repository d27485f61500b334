import { getService } from '@hometown-tax/contract';
import { useEffect, useState } from 'react';
import { defineQuery } from './api';

const RESYNC_MS = 60_000;
const serviceQuery = defineQuery(getService);

/** The server's time, ticking every `tickMs`. Until it has answered, and offline, it is the device's. */
export function useServerNow(tickMs = 60_000): Date {
  const { data, fulfilledTimeStamp } = serviceQuery.useQuery(undefined, {
    pollingInterval: RESYNC_MS,
    skipPollingIfUnfocused: true,
    refetchOnFocus: true,
  });
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(Date.now()), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  if (!data || !fulfilledTimeStamp) return new Date(deviceNow);
  return new Date(Date.parse(data.now) + Math.max(0, deviceNow - fulfilledTimeStamp));
}
