import type { ElementProps } from '../../catalog/elements/elementKinds';
import { RADIANS_PER_DEGREE } from '../../math/angles';
import { packColor, parseColor } from '../../math/color';
import type { Matrix4 } from '../../math/matrix4';
import { createIdentityMatrix } from '../../math/matrix4';
import type { ProjectReader } from '../../project/ProjectReader';
import type { ParticleState } from '../particleAppearance';
import { getParticleAspect, getParticleTexture } from '../particleAppearance';
import type { DrawList, DrawStyle } from './DrawList';
import { INSTANCE_LENGTH } from './DrawList';

const IDENTITY_MATRIX = new Float32Array(createIdentityMatrix());
const NORMAL_STYLE: DrawStyle = { color: 0, isAdditive: false, isLit: false };
const ADDITIVE_STYLE: DrawStyle = { ...NORMAL_STYLE, isAdditive: true };
const startColor = parseColor('#000000');
const endColor = parseColor('#000000');

/** The emitter's world matrix starts at `elementOffset` in `elementMatrices`. Particles are not lit. */
export function drawParticles(
  list: DrawList,
  reader: ProjectReader,
  props: ElementProps<'particles'>,
  particles: ParticleState,
  elementMatrices: Matrix4,
  elementOffset: number,
): void {
  const { count, positions, rotations, progress } = particles;
  if (count === 0) return;
  const texture = getParticleTexture(reader, props);
  const aspect = getParticleAspect(texture);
  const matrices = props.followsElement ? elementMatrices : IDENTITY_MATRIX;
  const offset = props.followsElement ? elementOffset : 0;
  parseColor(props.startColor, startColor);
  parseColor(props.endColor, endColor);

  let target = list.instanceCount * INSTANCE_LENGTH;
  const flags = list.reserveInstances(
    count,
    texture,
    props.blendMode === 'additive' ? ADDITIVE_STYLE : NORMAL_STYLE,
  );
  const { floats, integers } = list;
  for (let index = 0; index < count; index += 1, target += INSTANCE_LENGTH) {
    const age = progress[index];
    const size = props.startSize + (props.endSize - props.startSize) * age;
    const cos = Math.cos(rotations[index] * RADIANS_PER_DEGREE) * size;
    const sin = Math.sin(rotations[index] * RADIANS_PER_DEGREE) * size;
    const x = positions[index * 3];
    const y = positions[index * 3 + 1];
    floats[target] =
      matrices[offset + 12] +
      matrices[offset] * x +
      matrices[offset + 4] * y -
      (cos - sin * aspect) / 2;
    floats[target + 1] =
      matrices[offset + 13] +
      matrices[offset + 1] * x +
      matrices[offset + 5] * y -
      (sin + cos * aspect) / 2;
    floats[target + 2] = cos;
    floats[target + 3] = sin;
    floats[target + 4] = -sin * aspect;
    floats[target + 5] = cos * aspect;
    floats[target + 6] = floats[target + 9] = 0;
    floats[target + 7] = floats[target + 8] = 1;
    integers[target + 10] = packColor(
      startColor.r + (endColor.r - startColor.r) * age,
      startColor.g + (endColor.g - startColor.g) * age,
      startColor.b + (endColor.b - startColor.b) * age,
      startColor.a + (endColor.a - startColor.a) * age,
    );
    integers[target + 11] = flags;
  }
}
