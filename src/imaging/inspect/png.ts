import { checkDimensions, damaged } from '../refusals';
import { endsWith, uint32, type Reader } from './reader';

export const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

/** The closing chunk's name and checksum. */
const ENDING = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

async function chunkAt(reader: Reader, offset: number) {
  const head = await reader.from(offset, 12);
  const name = String.fromCharCode(head[4], head[5], head[6], head[7]);
  if (!/^[a-z]{4}$/i.test(name)) {
    throw damaged();
  }
  return { name, body: offset + 8, next: offset + 12 + uint32(head, 0) };
}

export async function checkPng(reader: Reader) {
  let chunk = await chunkAt(reader, PNG_SIGNATURE.length);
  if (chunk.name !== 'IHDR') {
    throw damaged();
  }
  const header = await reader.from(chunk.body, 8);
  checkDimensions(uint32(header, 0), uint32(header, 4));
  if (await endsWith(reader, ENDING)) {
    return;
  }
  while (chunk.name !== 'IEND') {
    chunk = await chunkAt(reader, chunk.next);
  }
}
