import { clearTemporaryCopies } from '@/services/device/temporary';
import {
  inSandbox,
  PLATFORMS,
  sandbox,
} from '../../../../test/device/blobUtil';

jest.mock('react-native-blob-util', () =>
  require('../../../../test/device/blobUtil'),
);

const LEFTOVERS = {
  ios: [
    'tmp/3F2504E0-4F89-41D3-9A0C-0305E82C3301.png',
    'tmp/app.trimspan-Inbox/rose.png',
  ],
  android: ['cache/rn_image_picker_lib_temp_5b1c.heic'],
};
const OTHERS = {
  ios: ['documents/projects/a/image.png', 'tmp/CFNetworkDownload.tmp'],
  android: ['cache/image_cache/1.cnt', 'documents/tmp/a/flag'],
};

describe.each(PLATFORMS)('at launch on %s', platform => {
  inSandbox(platform);

  it('the copies of an interrupted import go, and nothing else', async () => {
    for (const path of [
      'cache/temporary/1-picked',
      ...LEFTOVERS[platform],
      ...OTHERS[platform],
    ]) {
      sandbox.put(path, Uint8Array.of(1));
    }
    await clearTemporaryCopies();

    expect(sandbox.files()).toEqual(OTHERS[platform]);
  });

  it('a fresh install has nothing to clear', async () => {
    await expect(clearTemporaryCopies()).resolves.toBeUndefined();
  });
});
