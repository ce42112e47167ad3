import { createRoot } from 'react-dom/client';
import type { Services } from '@/services/types';
import App from '../../App';
import { version } from '../../package.json';
import { files } from './files';
import { createBrowserGraphics } from './graphics';
import { print, share } from './output';
import { askForPhotoAccess, pickFile, pickPhoto } from './pickers';
import { keepTouchesWhereTheyBegan } from './touches';

const services: Services = {
  graphics: createBrowserGraphics(),
  keyValue: {
    get: async key => localStorage.getItem(key),
    set: async (key, value) => localStorage.setItem(key, value),
    remove: async key => localStorage.removeItem(key),
  },
  files,
  pickers: { photos: pickPhoto, files: pickFile },
  print,
  share,
  // A browser's file chooser and downloads make no copies.
  clearTemporaryCopies: async () => {},
  openSystemSettings: askForPhotoAccess,
  hapticTap: () => navigator.vibrate?.(10),
  interceptBack(onBack) {
    const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && onBack();
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  },
  region: new Intl.Locale(navigator.language).maximize().region ?? 'US',
  appVersion: version,
};

keepTouchesWhereTheyBegan();
createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
