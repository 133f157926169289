import '@expo/metro-runtime';
import './preview.css';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';

import { scrollRowWithWheel } from './wheel-scrolling';

/** React's development build enumerates changed props, and hangs on CanvasKit's heap views. */
function hideCanvasKitHeapViews(): void {
  for (const key of Object.keys(CanvasKit).filter((name) => name.startsWith('HEAP'))) {
    Object.defineProperty(CanvasKit, key, { enumerable: false });
  }
}

async function startPreview(): Promise<void> {
  // Skia reads the CanvasKit global when it is imported, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  hideCanvasKitHeapViews();
  const { PreviewRoot } = await import('./preview-root');
  registerRootComponent(PreviewRoot);
}

window.addEventListener('wheel', scrollRowWithWheel, { passive: false });
void startPreview();
