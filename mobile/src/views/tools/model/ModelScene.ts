import { composeTransform } from '@glowsmith/engine/math/matrix4';
import { createSceneRecord } from '@glowsmith/engine/project/createProject';
import { addAmbientReflection } from '@glowsmith/engine/render/3d/ambientReflection';
import { Environment3d } from '@glowsmith/engine/render/3d/Environment3d';
import { setHexColor } from '@glowsmith/engine/render/3d/setHexColor';
import type { Steps } from '@glowsmith/engine/tasks/steps';
import { runAllSteps, runSlice } from '@glowsmith/engine/tasks/steps';
import type { FaceMesh, Part } from '@glowsmith/engine/tools/model/modelDocument';
import { FINISHES } from '@glowsmith/engine/tools/model/modelDocument';
import type { ModelEditor } from '@glowsmith/engine/tools/model/ModelEditor';
import { getShapeMesh } from '@glowsmith/engine/tools/model/partGeometry';
import { shadeMesh } from '@glowsmith/engine/tools/model/shadeMesh';
import type { WebGLRenderer } from 'three';
import {
  BufferGeometry,
  Float32BufferAttribute,
  Mesh,
  MeshBasicMaterial,
  MeshStandardMaterial,
  Scene,
} from 'three';

import { createThreeCamera } from '~/graphics/gl/createThreeCamera';
import { GroundGrid } from '~/views/scene/canvas/GroundGrid';

export const GRID_COLOR = '#FFFFFF';
const FACE_COLOR = '#87FBFF';
const DEFAULT_SCENE = createSceneRecord('Model');
/** The light of a new scene, before a dark backdrop that shows any colour. */
const STUDIO_SCENE = {
  ...DEFAULT_SCENE,
  environment: { ...DEFAULT_SCENE.environment, skyColor: '#16283A', horizonColor: '#34536B' },
};

interface PartVisual {
  part: Part;
  mesh: Mesh<BufferGeometry, MeshStandardMaterial>;
}

function* setGeometry(mesh: Mesh, faceMesh: FaceMesh, isSmooth: boolean): Steps {
  const { positions, normals, indices } = yield* shadeMesh(faceMesh, isSmooth);
  mesh.geometry.dispose();
  mesh.geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('normal', new Float32BufferAttribute(normals, 3))
    .setIndex(indices);
}

function setTransform(mesh: Mesh, { transform }: Part): void {
  mesh.matrixAutoUpdate = false;
  mesh.matrix.fromArray(composeTransform(transform));
  mesh.matrixWorldNeedsUpdate = true;
}

function setAppearance(material: MeshStandardMaterial, { color, finish }: Part): void {
  const { metalness, roughness, emission } = FINISHES[finish];
  material.setValues({ metalness, roughness });
  setHexColor(material.color, color);
  material.emissive.copy(material.color).multiplyScalar(emission);
}

/** Draws the parts of a `ModelEditor`. It rebuilds the geometry of a part only when its shape changes. */
export class ModelScene {
  private readonly scene = new Scene();
  private readonly environment = new Environment3d(this.scene);
  private readonly grid = new GroundGrid();
  private readonly visualsById = new Map<string, PartVisual>();
  /** Shading a large mesh takes several frames, which show the previous shape. */
  private update: { parts: readonly Part[]; steps: Steps } | null = null;
  private readonly faceHighlight = new Mesh(
    new BufferGeometry(),
    new MeshBasicMaterial({
      color: FACE_COLOR,
      transparent: true,
      opacity: 0.55,
      polygonOffset: true,
      polygonOffsetFactor: -1,
      polygonOffsetUnits: -1,
    }),
  );

  constructor(private readonly editor: ModelEditor) {
    this.environment.applyScene(STUDIO_SCENE);
    this.scene.add(this.grid, this.faceHighlight);
  }

  /** Returns true while the picture is behind the model. */
  drawFrame = (renderer: WebGLRenderer): boolean => {
    const { parts, projection, state } = this.editor;
    this.update ??= { parts, steps: this.updateVisuals(parts) };
    const { done } = runSlice(this.update.steps);
    const isCurrent = done && this.update.parts === parts;
    if (done) this.update = null;
    this.updateFaceHighlight();
    this.grid.update(state.getState(), GRID_COLOR);
    const camera = createThreeCamera(projection);
    this.environment.placeLights(camera);
    renderer.render(this.scene, camera);
    return !isCurrent;
  };

  dispose(): void {
    for (const visual of this.visualsById.values()) this.removeVisual(visual);
    this.faceHighlight.geometry.dispose();
    this.faceHighlight.material.dispose();
    this.grid.dispose();
    this.environment.dispose();
  }

  private *updateVisuals(parts: readonly Part[]): Steps {
    for (const part of parts) yield* this.updateVisual(part);
    const partIds = new Set(parts.map(({ id }) => id));
    for (const visual of this.visualsById.values())
      if (!partIds.has(visual.part.id)) this.removeVisual(visual);
  }

  private *updateVisual(part: Part): Steps {
    const previous = this.visualsById.get(part.id);
    if (previous?.part === part) return;
    const mesh = previous?.mesh ?? this.addMesh();
    if (previous?.part.shape !== part.shape || previous.part.isSmooth !== part.isSmooth)
      yield* setGeometry(mesh, getShapeMesh(part.shape), part.isSmooth);
    setTransform(mesh, part);
    setAppearance(mesh.material, part);
    this.visualsById.set(part.id, { part, mesh });
  }

  private addMesh(): PartVisual['mesh'] {
    const mesh = new Mesh(new BufferGeometry(), addAmbientReflection(new MeshStandardMaterial()));
    mesh.castShadow = mesh.receiveShadow = true;
    this.scene.add(mesh);
    return mesh;
  }

  private removeVisual({ part, mesh }: PartVisual): void {
    mesh.removeFromParent();
    mesh.geometry.dispose();
    mesh.material.dispose();
    this.visualsById.delete(part.id);
  }

  private updateFaceHighlight(): void {
    const face = this.editor.findSelectedFace();
    this.faceHighlight.visible = face !== null;
    if (!face) return;
    const { positions, faces } = getShapeMesh(face.part.shape);
    runAllSteps(
      setGeometry(this.faceHighlight, { positions, faces: [faces[face.faceIndex]] }, false),
    );
    setTransform(this.faceHighlight, face.part);
  }
}
