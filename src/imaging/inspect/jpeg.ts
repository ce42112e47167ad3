import { checkDimensions, damaged } from '../refusals';
import { endsWith, uint16, type Reader } from './reader';

const PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;

export const JPEG_SIGNATURE = [PREFIX, START_OF_IMAGE, PREFIX];

/** Codes among the frame headers that introduce tables instead. */
const TABLE_CODES = [0xc4, 0xc8, 0xcc];

const isFrame = (code: number) =>
  code >> 4 === 0xc && !TABLE_CODES.includes(code);

/** Escaped data, padding and restart points, which carry no segment. */
const isFiller = (code: number) =>
  code <= 0x01 || code === PREFIX || (code >= 0xd0 && code <= 0xd7);

/** The first marker at or after `offset`, and where its segment starts. */
async function nextMarker(reader: Reader, offset: number) {
  for (let start = offset; ;) {
    const bytes = await reader.from(start, 2);
    const last = bytes.length - 1;
    let at = bytes.indexOf(PREFIX);
    for (; at >= 0 && at < last; at = bytes.indexOf(PREFIX, at + 1)) {
      if (!isFiller(bytes[at + 1])) {
        return { code: bytes[at + 1], segment: start + at + 2 };
      }
    }
    start += last;
  }
}

/**
 * Segments are stepped over by their length, so a thumbnail inside one is
 * never taken for the image. Whatever follows the image's end, such as a
 * motion photo's video, is left unread.
 */
export async function checkJpeg(reader: Reader) {
  let hasFrame = false;
  let hasScan = false;
  for (let offset = 2; ;) {
    const { code, segment } = await nextMarker(reader, offset);
    if (code === END_OF_IMAGE && hasScan) {
      return;
    }
    if (code === END_OF_IMAGE || code === START_OF_IMAGE) {
      throw damaged();
    }
    if (isFrame(code)) {
      const frame = await reader.from(segment, 7);
      checkDimensions(uint16(frame, 5), uint16(frame, 3));
      hasFrame = true;
    }
    offset = segment + uint16(await reader.from(segment, 2), 0);
    if (code === START_OF_SCAN && !hasScan) {
      if (!hasFrame) {
        throw damaged();
      }
      // Scan data never holds this pair, so a file cut short cannot end in it.
      if (await endsWith(reader, [PREFIX, END_OF_IMAGE])) {
        return;
      }
      hasScan = true;
    }
  }
}
