import { Platform } from 'react-native';

function kindOfDevice(): string {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  return Platform.OS === 'android' ? `Android ${Platform.constants.Model}`.slice(0, 60) : 'Web';
}

/** For the list of signed-in devices. The phone's own name often holds its owner's, so it is not used. */
export const deviceName = kindOfDevice();
