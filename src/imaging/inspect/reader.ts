import type { ByteSource } from '@/services/types';
import type { Pace } from '@/tasks/pace';
import { damaged } from '../refusals';

/** A read is a round trip to native code; this much takes it about 15 ms. */
const WINDOW_BYTES = 256 * 1024;

export interface Reader {
  size: number;
  /**
   * The bytes in hand from `offset` on, `atLeast` of them or more. A file that
   * ends sooner is damaged.
   */
  from(offset: number, atLeast: number): Promise<Uint8Array>;
}

/** Reads through one fixed window, whatever lengths the file declares. */
export function createReader(source: ByteSource, pace: Pace): Reader {
  let start = 0;
  let window: Uint8Array = new Uint8Array(0);
  return {
    // A picker's stated size is corrected by the first read.
    get size() {
      return source.size;
    },
    async from(offset, atLeast) {
      if (offset < 0 || offset + atLeast > source.size) {
        throw damaged();
      }
      await pace();
      if (offset < start || offset + atLeast > start + window.length) {
        window = await source.read(offset, WINDOW_BYTES);
        start = offset;
        if (window.length < atLeast) {
          throw damaged();
        }
      }
      return window.subarray(offset - start);
    },
  };
}

export const uint16 = (bytes: Uint8Array, at: number) =>
  bytes[at] * 0x100 + bytes[at + 1];

export const uint32 = (bytes: Uint8Array, at: number) =>
  uint16(bytes, at) * 0x10000 + uint16(bytes, at + 2);

async function holds(reader: Reader, offset: number, expected: number[]) {
  if (reader.size < expected.length) {
    return false;
  }
  const bytes = await reader.from(offset, expected.length);
  return expected.every((byte, index) => bytes[index] === byte);
}

export const startsWith = (reader: Reader, expected: number[]) =>
  holds(reader, 0, expected);

export const endsWith = (reader: Reader, expected: number[]) =>
  holds(reader, reader.size - expected.length, expected);
