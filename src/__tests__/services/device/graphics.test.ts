import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { deviceGraphics } from '@/services/device/graphics';

jest.mock('@shopify/react-native-skia', () => ({ Skia: {} }));
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { MainBundleDir: '/Bundle/Trimspan.app' },
    asset: path => `bundle-assets://${path}`,
    readFile: jest.fn(async () => 'AAEAAA=='),
  },
}));

it.each([
  ['ios', '/Bundle/Trimspan.app/Inter-Regular.ttf'],
  ['android', 'bundle-assets://fonts/Inter-Regular.ttf'],
])('reads the bundled font on %s', async (os, path) => {
  Platform.OS = os;
  expect([...(await deviceGraphics.readFont())]).toEqual([0, 1, 0, 0]);
  expect(BlobUtil.fs.readFile).toHaveBeenLastCalledWith(path, 'base64');
});
