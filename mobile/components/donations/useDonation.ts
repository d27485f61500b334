import type { Donation } from '@hometown-tax/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { donationTags, invalidateTags, type Read } from '@/store/api';
import { donationQuery, OUTCOME_POLL_MS } from '@/store/donations';
import { useAppDispatch } from '@/store/hooks';

const DEADLINE_POLL_MS = 10_000;

/** A donation, asked for again while the server may change it by itself: an outcome, an expiry or a refund. */
export function useDonation(id: string): Read<Donation> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [intervalMs, setIntervalMs] = useState(0);
  const query = donationQuery.useQuery(
    { params: { id } },
    {
      refetchOnMountOrArgChange: true,
      pollingInterval: isFocused ? intervalMs : 0,
      skipPollingIfUnfocused: true,
    },
  );
  const { state, openPayment, payBy, refund } = query.currentData ?? {};

  const wantedMs =
    openPayment?.status === 'unknown' || refund === 'due' ? OUTCOME_POLL_MS : payBy ? DEADLINE_POLL_MS : 0;
  if (wantedMs !== intervalMs) setIntervalMs(wantedMs);

  // A change that came by polling has moved the balance and the to-dos too.
  const lastState = useRef(state);
  useEffect(() => {
    if (lastState.current && state !== lastState.current) dispatch(invalidateTags([...donationTags]));
    lastState.current = state;
  }, [dispatch, state]);

  return query;
}
