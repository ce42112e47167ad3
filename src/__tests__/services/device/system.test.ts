import { BackHandler, Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { system } from '@/services/device/system';

jest.mock('react-native', () => ({
  BackHandler: { addEventListener: jest.fn() },
  Linking: { openSettings: jest.fn() },
}));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.2.3' }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({ getCountry: () => 'PL' }));

it('reads the region and the installed version', () => {
  expect(system).toMatchObject({ region: 'PL', appVersion: '1.2.3' });
});

it('taps lightly', () => {
  system.hapticTap();
  expect(trigger).toHaveBeenCalledWith('impactLight');
});

it('opens the app’s page in Settings', async () => {
  await system.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('keeps Back from the navigator until it is handed back', () => {
  const [onBack, remove] = [jest.fn(), jest.fn()];
  const listen = jest
    .mocked(BackHandler.addEventListener)
    .mockReturnValue({ remove });
  const handBack = system.interceptBack(onBack);
  const [event, press] = listen.mock.lastCall!;

  expect(event).toBe('hardwareBackPress');
  expect(press({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
  expect(remove).not.toHaveBeenCalled();

  handBack();
  expect(remove).toHaveBeenCalledTimes(1);
});
