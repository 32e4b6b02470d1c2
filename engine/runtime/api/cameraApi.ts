import type { cameraFunctions } from '../../catalog/gameplay/cameraFunctions';
import type { Game } from '../Game';
import { checkNumber } from './argumentChecks';
import type { GroupImplementation } from './implementationTypes';
import { entityProperties } from './propertyAccess';

export function createCameraApi(game: Game): GroupImplementation<typeof cameraFunctions> {
  return {
    followWithCamera: (entity, smoothing) => game.world.camera.follow(entity ?? null, smoothing),
    setCameraZoom: (zoom) =>
      entityProperties.setValue(game.world.camera.requireEntity(), 'zoom', zoom),
    shakeCamera: (amplitude, seconds) => game.world.camera.shake(checkNumber(amplitude), seconds),
    setActiveCamera(entity) {
      if (entity.is('camera')) game.world.camera.activate(entity);
    },
    getActiveCamera: () => game.world.camera.requireEntity(),
    getCameraZoom: () => game.world.camera.entity?.props.zoom ?? 1,
    getViewMin: () => game.world.camera.viewMin,
    getViewMax: () => game.world.camera.viewMax,
    isInView: (entity) => game.world.camera.isInView(entity),
  };
}
