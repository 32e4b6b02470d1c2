import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { keepCanvasesInSrgb } from './keepCanvasesInSrgb';

keepCanvasesInSrgb();

// Skia's modules read CanvasKit when they are evaluated, so the app is imported after it loads.
LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` })
  .then(() => import('./startPreview'))
  .then(({ startPreview }) => startPreview());
