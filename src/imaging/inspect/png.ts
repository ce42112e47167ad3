import { buf as crc32 } from 'crc-32';
import { checkDimensions, damaged } from '../refusals';
import { endsWith, uint32, type Reader } from './reader';

export const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

/** The closing chunk's name and checksum. */
const ENDING = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

/** Decoders overlook a bad checksum on any other chunk. */
const PIXEL_CHUNKS = ['IHDR', 'PLTE', 'IDAT'];

/**
 * Reading and checking takes a device about 0.1 s a megabyte, so a larger file
 * only has to reach its end.
 */
const CHECKSUM_LIMIT_BYTES = 4e6;

/** Where a chunk's name starts, and where its checksum does. */
interface Chunk {
  name: string;
  start: number;
  end: number;
}

async function chunkAt(reader: Reader, offset: number): Promise<Chunk> {
  const head = await reader.from(offset, 12);
  const name = String.fromCharCode(head[4], head[5], head[6], head[7]);
  if (!/^[a-z]{4}$/i.test(name)) {
    throw damaged();
  }
  return { name, start: offset + 4, end: offset + 8 + uint32(head, 0) };
}

async function verifyChecksum(reader: Reader, { start, end }: Chunk) {
  let checksum = 0;
  for (let at = start; at < end;) {
    const bytes = (await reader.from(at, 1)).subarray(0, end - at);
    checksum = crc32(bytes, checksum);
    at += bytes.length;
  }
  if (checksum >>> 0 !== uint32(await reader.from(end, 4), 0)) {
    throw damaged();
  }
}

export async function checkPng(reader: Reader) {
  let chunk = await chunkAt(reader, PNG_SIGNATURE.length);
  if (chunk.name !== 'IHDR') {
    throw damaged();
  }
  const header = await reader.from(chunk.start, 12);
  checkDimensions(uint32(header, 4), uint32(header, 8));

  const thorough = reader.size <= CHECKSUM_LIMIT_BYTES;
  if (!thorough && (await endsWith(reader, ENDING))) {
    return;
  }
  while (chunk.name !== 'IEND') {
    if (thorough && PIXEL_CHUNKS.includes(chunk.name)) {
      await verifyChecksum(reader, chunk);
    }
    chunk = await chunkAt(reader, chunk.end + 4);
  }
}
