import type { SceneRecord } from '../../project/records/scene';
import type { GameBuilder } from '../GameBuilder';
import { toVector } from '../GameBuilder';

export interface Sky {
  skyColor: string;
  horizonColor: string;
  /** Multiplies the colours of the distant scenery. */
  sceneryTint: string;
  hasStars?: boolean;
}

export const DAY_SKY: Sky = {
  skyColor: '#4FADF2',
  horizonColor: '#D6F1FF',
  sceneryTint: '#FFFFFF',
};
export const SUNSET_SKY: Sky = {
  skyColor: '#8C7BE8',
  horizonColor: '#FFC790',
  sceneryTint: '#FFB4F0',
};
export const NIGHT_SKY: Sky = {
  skyColor: '#1C1F5C',
  horizonColor: '#6F62C4',
  sceneryTint: '#7A74C8',
  hasStars: true,
};

export function updateEnvironment(
  { transaction }: GameBuilder,
  sceneId: string,
  values: Partial<SceneRecord['environment']>,
): void {
  const scene = transaction.getRecord('scene', sceneId);
  transaction.putRecord({ ...scene, environment: { ...scene.environment, ...values } });
}

interface BackdropOptions {
  sky: Sky;
  /** The height of the ground that the hills rise behind. */
  horizonY: number;
  centerX?: number;
  /** How fast the nearest hills pass by themselves, in metres a second. */
  scrollSpeed?: number;
}

/** Colours the sky, and adds clouds and two ranges of hills that repeat and scroll. */
export function addHillBackdrop(
  builder: GameBuilder,
  sceneId: string,
  {
    sky: { sceneryTint, hasStars, ...skyColors },
    horizonY,
    centerX = 0,
    scrollSpeed = 0,
  }: BackdropOptions,
): void {
  updateEnvironment(builder, sceneId, skyColors);
  if (hasStars)
    builder.addElement(sceneId, {
      ...builder.describeSprite('stars', 'space/stars.png'),
      layer: -11,
      locked: true,
      behaviors: { parallax: { scrollFactor: { x: 0.05, y: 0.05 }, repeatAxes: 'both' } },
    });
  const layers = [
    { nameKey: 'cloud', fileName: 'clouds', offsetY: 4.8, scrollFactor: 0.1, speed: 0.15 },
    {
      nameKey: 'mountains',
      fileName: 'hills-far',
      offsetY: -0.2,
      scrollFactor: 0.2,
      speed: scrollSpeed / 2,
    },
    {
      nameKey: 'hills',
      fileName: 'hills-near',
      offsetY: -1.3,
      scrollFactor: 0.4,
      speed: scrollSpeed,
    },
  ] as const;
  builder.addElement(sceneId, {
    nameKey: 'background',
    kind: 'empty',
    children: layers.map(({ nameKey, fileName, offsetY, scrollFactor, speed }) => ({
      ...builder.describeSprite(nameKey, `platformer/${fileName}.png`, { tint: sceneryTint }),
      layer: -10,
      locked: true,
      transform: { pos: toVector(centerX, horizonY + offsetY) },
      behaviors: {
        parallax: {
          scrollFactor: { x: scrollFactor, y: 0.6 },
          autoScrollVelocity: { x: 0 - speed, y: 0 },
        },
      },
    })),
  });
}
