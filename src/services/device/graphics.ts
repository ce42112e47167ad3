import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { nativeGraphics } from '@/imaging/native';
import type { Graphics } from '../graphics';
import { read } from './disk';

const FONT = 'Inter-Regular.ttf';

/** The same copy that the native projects bundle for the screens. */
function readFont() {
  const { fs } = BlobUtil;
  const path =
    Platform.OS === 'ios'
      ? `${fs.dirs.MainBundleDir}/${FONT}`
      : fs.asset(`fonts/${FONT}`);
  return read(path);
}

export const deviceGraphics: Graphics = {
  ...nativeGraphics(Skia, readFont),
  // Skia buffers the file on Android's Java heap, at over twice its size.
  maxFileMegabytes: Platform.OS === 'android' ? 200 : undefined,
};
