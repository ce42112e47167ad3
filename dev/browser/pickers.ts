import type { PickResult } from '@/services/types';
import { pickedBlob } from '../pickedBlob';
import { writeBlob } from './files';
import { drawSample, SAMPLES } from './samples';
import { ask } from './systemDialog';

const PHOTO_ACCESS = 'browser.photoAccess';

const picked = (blob: Blob, name: string) =>
  // A chosen file is only a reference to the disk, so its bytes are copied.
  pickedBlob(blob, name, async path =>
    writeBlob(path, new Blob([await blob.arrayBuffer()])),
  );

export const pickFile = () =>
  new Promise<PickResult>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png';
    input.oncancel = input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? picked(file, file.name) : { outcome: 'cancelled' });
    };
    input.click();
  });

export async function askForPhotoAccess() {
  const answer = await ask('Allow Trimspan to use your photos?', [
    'Don’t Allow',
    'Allow',
  ]);
  localStorage.setItem(PHOTO_ACCESS, answer);
}

async function makePhoto(name: string) {
  const blob = await drawSample(name);
  const picture = Object.assign(new Image(), {
    src: URL.createObjectURL(blob),
    alt: '',
  });
  return { name, blob, picture };
}

let library: Promise<Awaited<ReturnType<typeof makePhoto>>[]> | undefined;

export async function pickPhoto(): Promise<PickResult> {
  if (!localStorage.getItem(PHOTO_ACCESS)) {
    await askForPhotoAccess();
  }
  if (localStorage.getItem(PHOTO_ACCESS) !== 'Allow') {
    return { outcome: 'denied' };
  }
  const photos = await (library ??= Promise.all(
    Object.keys(SAMPLES).map(makePhoto),
  ));
  const find = (name: string) => photos.find(photo => photo.name === name);
  const choice = await ask(
    'Photos',
    [...Object.keys(SAMPLES), 'Cancel'],
    name => find(name)?.picture,
  );
  const photo = find(choice);
  return photo ? picked(photo.blob, photo.name) : { outcome: 'cancelled' };
}
