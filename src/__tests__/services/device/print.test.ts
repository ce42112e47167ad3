import RNPrint from 'react-native-print';
import { print } from '@/services/device/print';
import type { PrintJob } from '@/services/types';
import { PAPERS } from '@/tiling/paper';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/app data' } },
}));
jest.mock('react-native-print', () => ({ print: jest.fn() }));

const dialog = jest.mocked(RNPrint.print);
const JOB: PrintJob = {
  path: 'projects/a/sheets.pdf',
  jobName: 'Rose',
  paper: PAPERS.letter,
  orientation: 'portrait',
};

it.each([
  ['letter', 'portrait', 612, 792, false],
  ['a4', 'landscape', 595.276, 841.89, true],
] as const)(
  'asks for %s %s',
  async (id, orientation, width, height, isLandscape) => {
    await print({ ...JOB, paper: PAPERS[id], orientation });

    expect(dialog).toHaveBeenLastCalledWith({
      filePath: '/app data/projects/a/sheets.pdf',
      jobName: 'Rose',
      paperSize: { width, height },
      isLandscape,
    });
  },
);

it.each([
  ['the job’s name', 'Rose', 'sent'],
  ['nil from iOS', undefined, 'cancelled'],
  ['null from Android', null, 'cancelled'],
])('reads %s', async (_, reply, outcome) => {
  dialog.mockResolvedValue(reply);
  expect(await print(JOB)).toBe(outcome);
});

it('rejects for a failed job', async () => {
  dialog.mockRejectedValue(new Error('The print job failed'));
  await expect(print(JOB)).rejects.toThrow('The print job failed');
});
