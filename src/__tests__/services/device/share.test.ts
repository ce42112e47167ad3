import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import Share from 'react-native-share';
import { share } from '@/services/device/share';
import { clearTemporaryCopies } from '@/services/device/temporary';
import {
  inSandbox,
  PLATFORMS,
  sandbox,
} from '../../../../test/device/blobUtil';

jest.mock('react-native-blob-util', () =>
  require('../../../../test/device/blobUtil'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const open = jest.mocked(Share.open);
const PDF = 'projects/a/sheets.pdf';

const storePdf = (text: string) =>
  sandbox.put(`documents/${PDF}`, Buffer.from(text));
const offeredPath = () => fileURLToPath(open.mock.lastCall![0].url!);

describe.each(PLATFORMS)('sharing on %s', platform => {
  inSandbox(platform);
  beforeEach(() => {
    storePdf('first');
    open.mockReset().mockResolvedValue({ success: true, message: 'OK' });
  });

  it.each(['Rose.pdf', 'Łódź #2 100%25 🌹.pdf'])(
    'offers a copy in the cache named %s',
    async name => {
      await share(PDF, name);

      expect(basename(offeredPath())).toBe(name);
      expect(offeredPath().startsWith(sandbox.path('cache'))).toBe(true);
      expect(readFileSync(offeredPath(), 'utf8')).toBe('first');
      expect(open).toHaveBeenCalledWith({
        // Before iOS 17, NSURL refuses any other character.
        url: expect.stringMatching(/^file:\/\/\/[\w%./-]+$/),
        type: 'application/pdf',
        failOnCancel: false,
      });
    },
  );

  it('keeps one copy, the newest, until the next launch', async () => {
    await share(PDF, 'Rose.pdf');
    storePdf('second');
    await share(PDF, 'Rose.pdf');
    expect(readFileSync(offeredPath(), 'utf8')).toBe('second');
    expect(sandbox.files()).toHaveLength(2);

    await clearTemporaryCopies();
    expect(sandbox.files()).toEqual([`documents/${PDF}`]);
  });

  it('never offers half a PDF', async () => {
    sandbox.room = 2;

    await expect(share(PDF, 'Rose.pdf')).rejects.toThrow('Not enough space');
    expect(open).not.toHaveBeenCalled();
  });

  it('rejects when the sheet fails', async () => {
    open.mockRejectedValue(new Error('activityError'));
    await expect(share(PDF, 'Rose.pdf')).rejects.toThrow('activityError');
  });
});
