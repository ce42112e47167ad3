import type { PickResult } from '@/services/types';

export const pickedBlob = (
  blob: Blob,
  name: string | null,
  copyTo: (path: string) => Promise<void>,
): PickResult => ({
  outcome: 'picked',
  file: {
    name,
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    copyTo,
    // The blob is the user's own file, not a temporary copy.
    release: async () => {},
  },
});
