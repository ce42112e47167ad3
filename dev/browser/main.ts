import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Where this exists, React's development build copies changed props to the
// browser's profiler. A Skia image leads it through all of CanvasKit's memory.
Reflect.deleteProperty(console, 'timeStamp');

// Skia's modules bind to CanvasKit as they load, so the app is imported after it.
void LoadSkiaWeb({ locateFile: () => wasmUrl }).then(() => import('./start'));
