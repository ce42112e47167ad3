import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { NO_SPACE, UserError } from '@/UserError';
import type { PickResult } from '../types';
import { exists } from './disk';
import { fromFileUrl } from './fileUrl';
import { pickedFile } from './pickedFile';
import { clearPhotoCopies } from './temporary';

const NOT_LOADED =
  'This photo could not be loaded. If it is in iCloud, open it in Photos to download it, then try again.';

/** iOS names every photo with a UUID, and Android's picker with a number. */
const GENERATED_NAME = /^(\d+|[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}.*)\.\w+$/i;

/** iOS gives an address even when it could not load the photo or save it. */
async function locate(uri: string, { width }: Asset) {
  const path = fromFileUrl(uri);
  if (!(await exists(path))) {
    throw new UserError(width ? NO_SPACE : NOT_LOADED);
  }
  return path;
}

export async function pickPhoto(): Promise<PickResult> {
  const reply = await launchImageLibrary({
    mediaType: 'photo',
    // Full quality with no size limit leaves the file's bytes as they are.
    quality: 1,
    // Turns HEIC into JPEG.
    assetRepresentationMode: 'compatible',
    // Only with this does iOS ask for the photo permission.
    includeExtra: true,
  });
  if (reply.didCancel) {
    return { outcome: 'cancelled' };
  }
  if (reply.errorCode === 'permission') {
    return { outcome: 'denied' };
  }
  const asset = reply.assets?.[0] ?? {};
  const { uri, fileName } = asset;
  if (!uri) {
    throw new Error(reply.errorMessage ?? 'The photo picker gave no image');
  }
  const file = await pickedFile({
    name: fileName && !GENERATED_NAME.test(fileName) ? fileName : null,
    obtain: () => locate(uri, asset),
    discard: clearPhotoCopies,
  });
  return { outcome: 'picked', file };
}
