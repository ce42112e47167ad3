import { BackHandler, Linking } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry } from 'react-native-localize';
import type { Services } from '../types';

/** The services that are one library call each. */
export const system = {
  region: getCountry(),
  appVersion: getVersion(),
  hapticTap: () => trigger('impactLight'),
  openSystemSettings: () => Linking.openSettings(),
  interceptBack(onBack) {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  },
} satisfies Partial<Services>;
