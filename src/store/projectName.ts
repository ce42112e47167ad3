const MAX_NAME_LENGTH = 60;
export const NAME_RULE = `Enter a name of 1 to ${MAX_NAME_LENGTH} characters.`;

/** Under the 255 bytes that file systems allow, at four bytes a character. */
const MAX_FILE_NAME_LENGTH = 60;

// eslint-disable-next-line no-control-regex
const BLANKS = /[\s\u0000-\u001f\u007f-\u009f]+/g;
/** What some file system reserves, and marks that reorder the text around them. */
const UNSAFE_IN_FILE_NAMES = /[/\\:*?"<>|\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

export const tidyName = (text: string) =>
  text.normalize('NFC').replace(BLANKS, ' ').trim();

export const isValidName = (name: string) =>
  name !== '' && [...name].length <= MAX_NAME_LENGTH;

const shorten = (name: string, length: number) =>
  [...name].slice(0, length).join('').trim();

export function nameForImport(fileName: string | null, now: Date) {
  const stem = tidyName(
    (fileName ?? '').replace(/\.(jpe?g|png|hei[cf])$/i, ''),
  );
  const date = () =>
    now.toLocaleDateString('en-US', {
      month: 'short',
      day: 'numeric',
      year: 'numeric',
    });
  return shorten(stem, MAX_NAME_LENGTH) || `Artwork ${date()}`;
}

export function nameForCopy(name: string) {
  const suffix = ' copy';
  return shorten(name, MAX_NAME_LENGTH - suffix.length) + suffix;
}

export function pdfFileName(name: string) {
  const stem = tidyName(name.replace(UNSAFE_IN_FILE_NAMES, ' '))
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE, '$1_');
  return `${shorten(stem, MAX_FILE_NAME_LENGTH) || 'Trimspan'}.pdf`;
}
