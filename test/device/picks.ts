import type { PickResult } from '@/services/types';

/** Each byte differs from its neighbours, so a misplaced range shows. */
export const IMAGE = Uint8Array.from({ length: 1000 }, (_, i) => i % 251);

export function fileOf(result: PickResult) {
  if (result.outcome !== 'picked') {
    throw new Error(`The pick was ${result.outcome}`);
  }
  return result.file;
}
