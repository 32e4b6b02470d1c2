import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { adaptSkiaWeb } from './adaptSkiaWeb';
import { suppressGhostClicks } from './suppressGhostClicks';

suppressGhostClicks();

// Skia's modules read CanvasKit when they are evaluated, so the app is imported after it loads.
LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` })
  .then(adaptSkiaWeb)
  .then(() => import('./startPreview'))
  .then(({ startPreview }) => startPreview());
