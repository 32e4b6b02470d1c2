import type { Object3D } from 'three';
import {
  AdditiveBlending,
  DoubleSide,
  DynamicDrawUsage,
  Float32BufferAttribute,
  InstancedBufferAttribute,
  InstancedBufferGeometry,
  Mesh,
  NormalBlending,
  ShaderMaterial,
  Vector3,
  Vector4,
} from 'three';

import { parseColor } from '../../math/color';
import type { Matrix4 } from '../../math/matrix4';
import type { ProjectReader } from '../../project/ProjectReader';
import type { ParticleState } from '../particleAppearance';
import { getParticleAspect, getParticleTexture } from '../particleAppearance';
import type { AssetCache3d } from './AssetCache3d';
import { LOADING } from './AssetCache3d';
import type { ElementVisual, VisibleElementOfKind } from './ElementVisual';
import { setObjectMatrix } from './ElementVisual';

const VERTEX_SHADER = `
attribute vec3 center;
attribute float rotation;
attribute float progress;
uniform vec3 sizes; // start, end, aspect
uniform vec4 startColor;
uniform vec4 endColor;
uniform bool followsElement;
varying vec2 textureCoordinates;
varying vec4 tint;

void main() {
  vec4 viewPosition = (followsElement ? modelViewMatrix : viewMatrix) * vec4(center, 1.0);
  vec2 corner = position.xy * vec2(1.0, sizes.z) * mix(sizes.x, sizes.y, progress);
  float angle = radians(rotation);
  viewPosition.xy += mat2(cos(angle), sin(angle), -sin(angle), cos(angle)) * corner;
  gl_Position = projectionMatrix * viewPosition;
  textureCoordinates = vec2(0.5 + position.x, 0.5 - position.y);
  tint = mix(startColor, endColor, progress);
}`;

// Tints stay in sRGB, so that a particle has the same colours as in 2D.
const FRAGMENT_SHADER = `
uniform sampler2D map;
varying vec2 textureCoordinates;
varying vec4 tint;

void main() {
  gl_FragColor = linearToOutputTexel(texture2D(map, textureCoordinates)) * tint;
}`;

const CORNERS = [-0.5, -0.5, 0, 0.5, -0.5, 0, -0.5, 0.5, 0, 0.5, 0.5, 0];

const scratchColor = parseColor('#000000');

function createGeometry({
  positions,
  rotations,
  progress,
}: ParticleState): InstancedBufferGeometry {
  const createAttribute = (values: Float32Array, itemSize: number) =>
    new InstancedBufferAttribute(values, itemSize).setUsage(DynamicDrawUsage);
  return new InstancedBufferGeometry()
    .setIndex([0, 1, 2, 2, 1, 3])
    .setAttribute('position', new Float32BufferAttribute(CORNERS, 3))
    .setAttribute('center', createAttribute(positions, 3))
    .setAttribute('rotation', createAttribute(rotations, 1))
    .setAttribute('progress', createAttribute(progress, 1));
}

function setColorUniform(target: Vector4, text: string): void {
  const { r, g, b, a } = parseColor(text, scratchColor);
  target.set(r, g, b, a);
}

/** Draws an emitter's particles as quads that face the camera, straight from the emitter's arrays. */
export class ParticleVisual implements ElementVisual<VisibleElementOfKind<'particles'>> {
  readonly kind = 'particles';
  private readonly uniforms = {
    map: { value: null as unknown },
    sizes: { value: new Vector3() },
    startColor: { value: new Vector4() },
    endColor: { value: new Vector4() },
    followsElement: { value: false },
  };
  private readonly mesh = new Mesh(
    new InstancedBufferGeometry(),
    new ShaderMaterial({
      uniforms: this.uniforms,
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
      transparent: true,
      depthWrite: false,
      side: DoubleSide,
      forceSinglePass: true,
    }),
  );

  constructor(
    parent: Object3D,
    private readonly reader: ProjectReader,
    private readonly assets: AssetCache3d,
  ) {
    this.mesh.frustumCulled = false;
    this.mesh.visible = false;
    parent.add(this.mesh);
  }

  setAppearance({ props, layer }: VisibleElementOfKind<'particles'>): boolean {
    const { uniforms } = this;
    const source = getParticleTexture(this.reader, props);
    const texture = this.assets.getTexture(source);
    uniforms.map.value = texture === LOADING ? null : texture;
    uniforms.sizes.value.set(props.startSize, props.endSize, getParticleAspect(source));
    uniforms.followsElement.value = props.followsElement;
    setColorUniform(uniforms.startColor.value, props.startColor);
    setColorUniform(uniforms.endColor.value, props.endColor);
    this.mesh.material.blending =
      props.blendMode === 'additive' ? AdditiveBlending : NormalBlending;
    this.mesh.renderOrder = layer;
    return texture !== LOADING;
  }

  setMatrix(matrices: Matrix4, offset: number): void {
    setObjectMatrix(this.mesh, matrices, offset);
  }

  /** Call it after each step of the emitter. */
  setParticles(particles: ParticleState): void {
    const { mesh } = this;
    mesh.visible = particles.count > 0 && this.uniforms.map.value !== null;
    if (!mesh.visible) return;
    if (mesh.geometry.attributes.center?.array !== particles.positions) {
      mesh.geometry.dispose();
      mesh.geometry = createGeometry(particles);
    }
    const { center, rotation, progress } = mesh.geometry.attributes;
    center.needsUpdate = rotation.needsUpdate = progress.needsUpdate = true;
    mesh.geometry.instanceCount = particles.count;
  }

  dispose(): void {
    this.mesh.removeFromParent();
    this.mesh.geometry.dispose();
    this.mesh.material.dispose();
  }
}
