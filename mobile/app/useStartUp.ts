import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { bundledFonts } from '@/config/fonts';
import { forgetEarlierInstall } from '@/services/reinstall';
import { useAppDispatch } from '@/store/hooks';
import { watchDevice } from '@/store/offline/connection';
import { restoreLanguage } from '@/store/session/language';
import { restoreSession } from '@/store/session/lifecycle';

void SplashScreen.preventAutoHideAsync();

/** Restores the language and the session behind the splash screen. True once the first screen can show. */
export function useStartUp(): boolean {
  const dispatch = useAppDispatch();
  const [restored, setRestored] = useState(false);
  const [fontsLoaded, fontError] = useFonts(bundledFonts);
  const ready = restored && (fontsLoaded || fontError !== null || Platform.OS === 'web');

  useEffect(() => {
    // If the device's storage cannot be read, the app starts as it does for a guest.
    void restoreLanguage()
      .then(forgetEarlierInstall)
      .then(() => dispatch(restoreSession()))
      .catch(() => undefined)
      .then(() => setRestored(true));
    return dispatch(watchDevice());
  }, [dispatch]);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return ready;
}
