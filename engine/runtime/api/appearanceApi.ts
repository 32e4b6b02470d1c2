import type { appearanceFunctions } from '../../catalog/gameplay/appearanceFunctions';
import { getColorText, getSharedColor } from '../colorTexts';
import type { Game } from '../Game';
import { clamp } from '../vectorMath';
import type { Entity } from '../world/Entity';
import { findDescendant, getSubtreeProp, setSubtreeProp } from '../world/EntityTree';
import { checkNumber } from './argumentChecks';
import type { GroupImplementation } from './implementationTypes';
import { entityProperties } from './propertyAccess';

function hasAnimator({ animator }: Entity): boolean {
  return animator !== null;
}

function hasEmitter({ emitter }: Entity): boolean {
  return emitter !== null;
}

function findAnimatedEntity(entity: Entity): Entity | null {
  return entity.animator ? entity : findDescendant(entity, hasAnimator);
}

export function createAppearanceApi(game: Game): GroupImplementation<typeof appearanceFunctions> {
  return {
    show: (entity) => entity.setVisible(true),
    hide: (entity) => entity.setVisible(false),
    setTint: (entity, color) => setSubtreeProp(entity, 'tint', getColorText(color)),
    setOpacity: (entity, value) =>
      setSubtreeProp(entity, 'opacity', clamp(checkNumber(value), 0, 1)),
    setFlipX: (entity, isFlipped) => entity.setProp('flipX', isFlipped),
    setFlipY: (entity, isFlipped) => entity.setProp('flipY', isFlipped),
    setImage(entity, image) {
      const assetId = game.lookup.findId('image', image);
      if (assetId === null) return;
      if (entity.is('sprite')) entity.setProp('appearance', 'image');
      entity.setProp(entity.is('mesh') ? 'texture' : 'image', assetId);
    },
    setLayer: (entity, layer) => entity.setDrawOrder(checkNumber(layer), entity.sortKey),
    playClip: (entity, clip, loopMode) => game.world.animations.playClip(entity, clip, loopMode),
    crossFade: (entity, clip, seconds, loopMode) =>
      game.world.animations.playClip(entity, clip, loopMode, seconds),
    stopClip(entity) {
      const animator = findAnimatedEntity(entity)?.animator;
      if (animator) animator.isPlaying = false;
    },
    emitParticles: (entity, count) =>
      (entity.emitter ?? findDescendant(entity, hasEmitter)?.emitter)?.burst(count),
    setProperty: (entity, path, value) => entityProperties.setValue(entity, path, value),
    isVisible: (entity) => entity.isShown,
    getTint: (entity) =>
      getSharedColor((getSubtreeProp(entity, 'tint') as string | undefined) ?? '#FFFFFF'),
    getOpacity: (entity) => (getSubtreeProp(entity, 'opacity') as number | undefined) ?? 1,
    getFlipX: (entity) => entity.getProp('flipX') === true,
    getFlipY: (entity) => entity.getProp('flipY') === true,
    getLayer: (entity) => entity.layer,
    getClipName: (entity) => findAnimatedEntity(entity)?.animator?.getClipName() ?? '',
    getProperty: (entity, path) => entityProperties.getValue(entity, path),
  };
}
