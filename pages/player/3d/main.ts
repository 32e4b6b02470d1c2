import RAPIER from '@dimforge/rapier3d-simd-compat';
import { createRapierBackend } from '@glowsmith/engine/runtime/physics/rapier/createRapierBackend';

import { startPlayer } from '../startPlayer';
import { Renderer3d } from './Renderer3d';

startPlayer({
  contextAttributes: { antialias: true },
  maxPixelRatio: 2,
  loadPhysics: () => RAPIER.init().then(() => createRapierBackend(RAPIER)),
  createRenderer: (context) => new Renderer3d(context),
});
