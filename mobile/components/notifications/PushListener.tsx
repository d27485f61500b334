import type { NotificationTarget } from '@hometown-tax/contract';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { receivePushes } from '@/services/push/devicePush';
import type { ArrivedPush, PushEvent } from '@/services/push/PushService';
import { donationTags, invalidateTags } from '@/store/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { markRead } from '@/store/notifications';
import { openTarget } from './openTarget';
import { PushBanner } from './PushBanner';

const SHOWN_MS = 8_000;

function DonorPushes(): ReactElement | null {
  const dispatch = useAppDispatch();
  const [mark] = markRead.useMutation();
  const [shown, setShown] = useState<ArrivedPush>();

  const open = (target: NotificationTarget): void => {
    setShown(undefined);
    openTarget(target);
    void mark({ body: { target } });
  };

  const onEvent = useEffectEvent((event: PushEvent) => {
    dispatch(invalidateTags(event.target.type === 'shipment' ? [...donationTags] : ['Notifications']));
    if (event.kind === 'opened') open(event.target);
    else setShown(event);
  });

  useEffect(() => {
    const listening = new AbortController();
    receivePushes((event) => onEvent(event), listening.signal);
    return () => listening.abort();
  }, []);

  useEffect(() => {
    if (!shown) return undefined;
    AccessibilityInfo.announceForAccessibility(shown.title);
    const timer = setTimeout(() => setShown(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return shown ? (
    <PushBanner push={shown} onOpen={() => open(shown.target)} onClose={() => setShown(undefined)} />
  ) : null;
}

/** Shows each push while the app is open, reloads what it changed, and opens what a tapped one is about. */
export function PushListener(): ReactElement | null {
  const donorId = useAppSelector((state) => state.session.donorId);
  return donorId ? <DonorPushes key={donorId} /> : null;
}
