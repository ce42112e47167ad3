import { UserError } from '@/UserError';

const MAX_SIDE = 12_000;
const MAX_MEGAPIXELS = 60;

/** An uncompressed 60 MP PNG with four 16-bit channels takes 480 MB. */
const MAX_MEGABYTES = 500;

const grouped = (count: number) => count.toLocaleString('en-US');

/** Rounded up, so that a figure just past a limit never reads as the limit. */
const inMillions = (count: number) => grouped(Math.ceil(count / 1e5) / 10);

export const unsupported = () =>
  new UserError('Only JPG and PNG images are supported.');

export const damaged = () =>
  new UserError(
    'This image is damaged or did not finish downloading. Try another copy.',
  );

export function checkFileSize(bytes: number, megabytes = MAX_MEGABYTES) {
  if (bytes > megabytes * 1e6) {
    throw new UserError(
      `This file is ${inMillions(bytes)} MB. The limit is ${megabytes} MB.`,
    );
  }
}

export function checkDimensions(width: number, height: number) {
  if (width === 0 || height === 0) {
    throw damaged();
  }
  const pixels = width * height;
  if (Math.max(width, height) > MAX_SIDE || pixels > MAX_MEGAPIXELS * 1e6) {
    throw new UserError(
      `This image is ${grouped(width)} × ${grouped(height)} px ` +
        `(${inMillions(pixels)} megapixels). The limit is ` +
        `${grouped(MAX_SIDE)} px on a side and ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
}
