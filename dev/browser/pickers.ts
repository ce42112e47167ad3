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

export async function pickPhoto(): Promise<PickResult> {
  if (!localStorage.getItem(PHOTO_ACCESS)) {
    await askForPhotoAccess();
  }
  if (localStorage.getItem(PHOTO_ACCESS) !== 'Allow') {
    return { outcome: 'denied' };
  }
  const pictures = new Map(
    Object.keys(SAMPLES).map(name => [name, drawSample(name)]),
  );
  const name = await ask('Photos', [...pictures.keys(), 'Cancel'], choice =>
    pictures.get(choice),
  );
  const canvas = pictures.get(name);
  return canvas
    ? new Promise(resolve =>
        canvas.toBlob(
          blob => resolve(picked(blob!, name)),
          SAMPLES[name].mime,
          0.9,
        ),
      )
    : { outcome: 'cancelled' };
}
