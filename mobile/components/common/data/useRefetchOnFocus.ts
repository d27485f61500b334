import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import type { Read } from '@/store/api';

/** Tabs stay mounted, so one that shows what operators change asks again whenever it comes back into view. */
export function useRefetchOnFocus(query: Read<unknown>): void {
  const navigation = useNavigation();
  const refetch = useEffectEvent(() => {
    if (navigation.isFocused() && !query.isFetching && !query.isUninitialized) query.refetch();
  });
  useEffect(() => {
    const stopFocus = navigation.addListener('focus', () => refetch());
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && refetch());
    return () => {
      stopFocus();
      foreground.remove();
    };
  }, [navigation]);
}
