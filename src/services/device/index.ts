import type { Services } from '../types';
import { pickDocument } from './documents';
import { files } from './files';
import { deviceGraphics } from './graphics';
import { keyValue } from './keyValue';
import { pickPhoto } from './photos';
import { print } from './print';
import { share } from './share';
import { system } from './system';
import { clearTemporaryCopies } from './temporary';

export const deviceServices: Services = {
  ...system,
  graphics: deviceGraphics,
  keyValue,
  files,
  pickers: { photos: pickPhoto, files: pickDocument },
  print,
  share,
  clearTemporaryCopies,
};
