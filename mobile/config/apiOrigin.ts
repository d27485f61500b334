import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEMO_SERVER = 'https://localhost:8443';

/** The origin of `address`, or null unless it is HTTPS. */
export function httpsOrigin(address: string): string | null {
  const url = URL.canParse(address) ? new URL(address) : null;
  return url?.protocol === 'https:' ? url.origin : null;
}

const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
const phoneAddress = typeof configured === 'string' ? configured : DEMO_SERVER;

/** The only origin that the app talks to. The web build is served by the API itself. Null stops the app. */
export const apiOrigin = httpsOrigin(Platform.OS === 'web' ? window.location.origin : phoneAddress);

/** The full address of a path on the server, such as a picture's. */
export const apiUrl = (path: string): string => `${apiOrigin ?? ''}${path}`;
