import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Skia's modules bind to CanvasKit as they load, so the app is imported after it.
void LoadSkiaWeb({ locateFile: () => wasmUrl }).then(() => import('./start'));
