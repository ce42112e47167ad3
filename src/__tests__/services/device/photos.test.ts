import { pathToFileURL } from 'node:url';
import { launchImageLibrary } from 'react-native-image-picker';
import { pickPhoto } from '@/services/device/photos';
import { UserError } from '@/UserError';
import { fs, inSandbox, sandbox } from '../../../../test/device/blobUtil';
import { fileOf, IMAGE } from '../../../../test/device/picks';

jest.mock('react-native-blob-util', () =>
  require('../../../../test/device/blobUtil'),
);
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const picker = jest.mocked(launchImageLibrary);
const UUID = '3F2504E0-4F89-41D3-9A0C-0305E82C3301';

function replyWith(path: string, details: object) {
  const uri = pathToFileURL(sandbox.path(path)).href;
  picker.mockResolvedValue({
    assets: [{ uri, width: 40, height: 30, ...details }],
  });
}

afterEach(() => jest.restoreAllMocks());

it('asks for the permission, for JPEG over HEIC, and for no resizing', async () => {
  picker.mockResolvedValue({ didCancel: true });

  expect(await pickPhoto()).toEqual({ outcome: 'cancelled' });
  expect(picker).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    quality: 1,
    assetRepresentationMode: 'compatible',
    includeExtra: true,
  });
});

it('reports a denied permission', async () => {
  picker.mockResolvedValue({ errorCode: 'permission' });
  expect(await pickPhoto()).toEqual({ outcome: 'denied' });
});

it.each([undefined, 'Unsupported file type'])(
  'rejects for another error, with message %s',
  async errorMessage => {
    picker.mockResolvedValue({ errorCode: 'others', errorMessage });
    await expect(pickPhoto()).rejects.toThrow(errorMessage ?? 'no image');
  },
);

describe('on iOS', () => {
  inSandbox('ios');
  const path = `tmp/${UUID}.jpg`;
  const asset = { fileName: `${UUID}.jpg`, type: 'image/jpg' };

  function pickStored() {
    sandbox.put(path, IMAGE);
    replyWith(path, { ...asset, fileSize: IMAGE.length });
    return pickPhoto().then(fileOf);
  }

  it('gives the photo no name, and leaves only the project’s copy', async () => {
    const file = await pickStored();
    expect(file).toMatchObject({ name: null, size: IMAGE.length });

    await file.copyTo('projects/a/image.jpg');
    await file.release();
    expect(sandbox.files()).toEqual(['documents/projects/a/image.jpg']);
  });

  it('does not reject when its copy cannot be removed', async () => {
    const file = await pickStored();
    jest.spyOn(fs, 'unlink').mockRejectedValue(new Error('Refused'));

    await expect(file.release()).resolves.toBeUndefined();
  });

  it('says so when a photo in iCloud did not download', async () => {
    replyWith(path, { ...asset, width: 0, height: 0 });

    await expect(pickPhoto()).rejects.toThrow(UserError);
    await expect(pickPhoto()).rejects.toThrow('iCloud');
  });

  it('says so when there was no room for the picker’s copy', async () => {
    replyWith(path, asset);
    await expect(pickPhoto()).rejects.toThrow('Not enough space');
  });
});

describe('on Android', () => {
  inSandbox('android');
  const path = 'cache/rn_image_picker_lib_temp_1.jpg';

  function pickNamed(fileName: string | null) {
    sandbox.put(path, IMAGE);
    replyWith(path, { fileName, fileSize: IMAGE.length, type: 'image/jpeg' });
    return pickPhoto().then(fileOf);
  }

  it.each([
    ['1000000034.jpg', null],
    [`${UUID.toLowerCase()}-1_all_512.jpg`, null],
    [null, null],
    ['Róża 100%.heic', 'Róża 100%.heic'],
    ['2 swallows.png', '2 swallows.png'],
  ])('names %s as %s', async (fileName, name) => {
    expect((await pickNamed(fileName)).name).toBe(name);
  });

  it('also removes the copy that the picker does not mention', async () => {
    sandbox.put('cache/rn_image_picker_lib_temp_2.jpg', IMAGE);
    const file = await pickNamed('rose.jpg');
    await file.release();

    expect(sandbox.files()).toEqual([]);
  });
});
