import { createVector } from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';

interface DotAppearance {
  tint?: string;
  opacity?: number;
}

/** Spawns a disc or sphere with diameter `size`, on the layer of `source`. */
export function spawnDot(
  { world, layer }: Entity,
  size: number,
  appearance: DotAppearance,
  behaviorKey?: string,
): Entity {
  const fields = {
    name: behaviorKey ?? 'dot',
    layer,
    transform: { scale: createVector(size, size, size) },
    behaviors: behaviorKey === undefined ? [] : [{ id: behaviorKey, behaviorKey }],
  };
  return world.dimension === '2d'
    ? world.spawnElement('sprite', {
        ...fields,
        props: { ...appearance, shape: 'circle', isLit: false },
      })
    : world.spawnElement('mesh', {
        ...fields,
        props: {
          ...appearance,
          primitive: 'sphere',
          emissive: appearance.tint ?? '#FFFFFF',
          castsShadow: false,
        },
      });
}
