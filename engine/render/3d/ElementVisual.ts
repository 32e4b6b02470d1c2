import type { Object3D } from 'three';

import type { ElementAppearance } from '../../math/elementBounds';
import type { Matrix4 } from '../../math/matrix4';

/** An element record, or an element of a running game. */
export type VisibleElement = ElementAppearance & { layer: number };

/** The three.js side of one visible element. */
export interface ElementVisual<Element extends VisibleElement = VisibleElement> {
  readonly kind: Element['kind'];
  /** Returns false while an asset is still loading. Call `setMatrix` afterwards. */
  setAppearance(element: Element): boolean;
  /** The world matrix starts at `offset` in `matrices`. */
  setMatrix(matrices: Matrix4, offset: number): void;
  dispose(): void;
}

export type VisibleElementOfKind<Kind extends VisibleElement['kind']> = Extract<
  VisibleElement,
  { kind: Kind }
>;

/** Positions a direct child of the scene. */
export function setObjectMatrix(object: Object3D, matrices: Matrix4, offset: number): void {
  object.matrixAutoUpdate = false;
  object.matrix.fromArray(matrices, offset);
  object.matrixWorldNeedsUpdate = true;
}
