import type { BufferGeometry } from 'three';
import { CylinderGeometry, IcosahedronGeometry, SphereGeometry } from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';

export type Triple = [x: number, y: number, z: number];

export interface Shape {
  geometry: BufferGeometry;
  color: string;
  /** The fraction of its colour that it gives off without any light. */
  emission?: number;
}

/** A node of a model. Its shapes and children are relative to `position`, about which it turns. */
export interface ModelPart {
  name: string;
  position?: Triple;
  shapes?: Shape[];
  children?: ModelPart[];
}

/** The keyframes are evenly spaced over the clip. A rotation is in degrees about x, y and z. */
export interface ModelTrack {
  partName: string;
  path: 'translation' | 'rotation' | 'scale';
  keyframes: Triple[];
}

export interface Model extends ModelPart {
  clips?: { name: string; durationSeconds: number; tracks: ModelTrack[] }[];
}

function makeFaceted(geometry: BufferGeometry): BufferGeometry {
  const faceted = geometry.index ? geometry.toNonIndexed() : geometry;
  faceted.computeVertexNormals();
  return faceted;
}

export function createBox(
  color: string,
  size: Triple,
  center: Triple,
  cornerRadius: number,
): Shape {
  return { color, geometry: new RoundedBoxGeometry(...size, 2, cornerRadius).translate(...center) };
}

export function createEllipsoid(color: string, radii: Triple, center: Triple): Shape {
  return { color, geometry: new SphereGeometry(1, 14, 9).scale(...radii).translate(...center) };
}

export function createBoulder(color: string, radii: Triple, center: Triple): Shape {
  return {
    color,
    geometry: makeFaceted(new IcosahedronGeometry(1, 0).scale(...radii).translate(...center)),
  };
}

/** A faceted cylinder, cone or frustum along y. */
export function createFrustum(
  color: string,
  [topRadius, bottomRadius, height]: Triple,
  center: Triple,
  sideCount = 8,
): Shape {
  return {
    color,
    geometry: makeFaceted(
      new CylinderGeometry(topRadius, bottomRadius, height, sideCount)
        .rotateY(Math.PI / sideCount)
        .translate(...center),
    ),
  };
}
