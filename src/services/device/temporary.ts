import { cacheFolder, documentPath, list, remove } from './disk';

const ownFolder = () => `${cacheFolder()}/temporary`;
const iosTmpFolder = () => documentPath('../tmp');

let count = 0;

/** An unused path that ends in `name`, gone after the next launch. */
export const temporaryPath = (name: string) =>
  `${ownFolder()}/${++count}-${name}`;

/** The same path for the same name, so repeated shares do not pile up. */
export const sharedPath = (fileName: string) =>
  `${ownFolder()}/shared/${fileName}`;

async function removeMatching(folder: string, pattern: RegExp) {
  for (const name of await list(folder)) {
    if (pattern.test(name)) {
      await remove(`${folder}/${name}`);
    }
  }
}

/** On Android the photo picker makes a second copy that it never mentions. */
export async function clearPhotoCopies() {
  await removeMatching(cacheFolder(), /^rn_image_picker_lib_temp_/);
  await removeMatching(iosTmpFolder(), /^[\dA-F-]{36}\.(jpg|png|gif)$/);
}

export async function clearTemporaryCopies() {
  await remove(ownFolder());
  await clearPhotoCopies();
  await removeMatching(iosTmpFolder(), /-Inbox$/);
}
