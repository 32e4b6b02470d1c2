import { getBoundsCenter, getBoundsSize } from '../../editor/geometry/boxes';
import { mapAxes, ZERO_VECTOR } from '../../editor/geometry/vectors';
import { AppError } from '../../errors/AppError';
import type { Vector3 } from '../../project/primitives';
import { createId } from '../../project/primitives';
import type { Transform } from '../../project/records/element';
import { DEFAULT_TRANSFORM } from '../../project/records/element';
import { roundVector } from '../../project/worldTransform';
import type { Axis } from '../../runtime/vectorMath';
import { AXES } from '../../runtime/vectorMath';
import { DEFAULT_PALETTE } from '../palette';
import type { PartFace } from './faceEdits';
import type { ModelPrimitive, Part } from './modelDocument';
import type { ModelEditor } from './ModelEditor';
import { getPartsBounds, getShapeBounds } from './partGeometry';

// Each command is one undo entry, and throws an AppError without changing anything if it is refused.

/** The first colours of the palette are saturated. New parts cycle through them. */
const PART_COLOR_COUNT = 8;

function addParts(editor: ModelEditor, parts: readonly Part[]): void {
  editor.setParts([...editor.parts, ...parts]);
  editor.selectParts(parts);
}

/** Returns the point on top of the selection or, without one, on the ground beside the model. */
function getPlacementPoint(editor: ModelEditor): Vector3 {
  const selectedParts = editor.listSelectedParts();
  if (selectedParts.length > 0) {
    const bounds = getPartsBounds(selectedParts);
    return { ...getBoundsCenter(bounds), y: bounds.max.y };
  }
  return editor.parts.length > 0
    ? { ...ZERO_VECTOR, x: getPartsBounds(editor.parts).max.x + 0.5 }
    : ZERO_VECTOR;
}

export function addPrimitive(editor: ModelEditor, primitive: ModelPrimitive): void {
  const shape = { type: primitive, segmentCount: 16 } as const;
  const point = getPlacementPoint(editor);
  const pos = roundVector({ ...point, y: point.y - getShapeBounds(shape).min.y });
  const color = DEFAULT_PALETTE[editor.parts.length % PART_COLOR_COUNT];
  addParts(editor, [
    {
      id: createId(),
      groupId: null,
      shape,
      transform: { ...DEFAULT_TRANSFORM, pos },
      color,
      finish: 'matte',
      isSmooth: true,
    },
  ]);
}

export function updateSelectedParts(
  editor: ModelEditor,
  getChanges: (part: Part) => Partial<Part>,
): void {
  const parts = editor.listSelectedParts().map((part) => ({ ...part, ...getChanges(part) }));
  if (parts.some(({ transform }) => AXES.some((axis) => transform.scale[axis] === 0)))
    throw new AppError('tools.zeroScale');
  editor.setParts(editor.mergeParts(parts));
}

export function updateSelectedFace(editor: ModelEditor, editFace: (face: PartFace) => Part): void {
  const face = editor.findSelectedFace();
  if (face) editor.setParts(editor.mergeParts([editFace(face)]));
}

function addCopies(editor: ModelEditor, getTransform: (transform: Transform) => Transform): void {
  const parts = editor.listSelectedParts();
  const copyIdsByGroupId = new Map(parts.map(({ groupId }) => [groupId, groupId && createId()]));
  addParts(
    editor,
    parts.map((part) => ({
      ...part,
      id: createId(),
      groupId: copyIdsByGroupId.get(part.groupId) ?? null,
      transform: getTransform(part.transform),
    })),
  );
}

/** The copy touches the right side of its original. */
export function duplicateParts(editor: ModelEditor): void {
  const width = getBoundsSize(getPartsBounds(editor.listSelectedParts())).x;
  addCopies(editor, (transform) => ({
    ...transform,
    pos: roundVector({ ...transform.pos, x: transform.pos.x + width }),
  }));
}

/** Reflects about the plane that crosses `axis` at `offset`. */
function reflectTransform({ pos, rot, scale }: Transform, axis: Axis, offset: number): Transform {
  return {
    pos: roundVector({ ...pos, [axis]: 2 * offset - pos[axis] }),
    rot: roundVector(
      mapAxes((rotationAxis) => (rotationAxis === axis ? rot[axis] : -rot[rotationAxis])),
    ),
    scale: { ...scale, [axis]: -scale[axis] },
  };
}

/** Adds a copy that is reflected about the model's origin, such as the other arm. */
export function mirrorParts(editor: ModelEditor, axis: Axis): void {
  addCopies(editor, (transform) => reflectTransform(transform, axis, 0));
}

/** Reflects the selection about its own centre. */
export function flipParts(editor: ModelEditor, axis: Axis): void {
  const offset = getBoundsCenter(getPartsBounds(editor.listSelectedParts()))[axis];
  updateSelectedParts(editor, ({ transform }) => ({
    transform: reflectTransform(transform, axis, offset),
  }));
}

/** Replaces the selected parts by `replacements`, and selects those. */
export function replaceSelectedParts(editor: ModelEditor, replacements: readonly Part[]): void {
  const selectedParts = editor.listSelectedParts();
  editor.setParts([
    ...editor.parts.filter((part) => !selectedParts.includes(part)),
    ...replacements,
  ]);
  editor.selectParts(replacements);
  editor.state.setState({ isMultiSelecting: false });
}

function requireSeveralParts(editor: ModelEditor): Part[] {
  const parts = editor.listSelectedParts();
  if (parts.length < 2) throw new AppError('tools.selectSeveral');
  return parts;
}

export function groupParts(editor: ModelEditor): void {
  const groupId = createId();
  replaceSelectedParts(
    editor,
    requireSeveralParts(editor).map((part) => ({ ...part, groupId })),
  );
}

export function ungroupParts(editor: ModelEditor): void {
  updateSelectedParts(editor, () => ({ groupId: null }));
}

/** Computes the functions of booleanOperations.ts. They need WebAssembly, so the app runs them in the worker page. */
export interface BooleanOperator {
  uniteParts(parts: readonly Part[]): Promise<readonly Part[]>;
  subtractParts(targets: readonly Part[], cutters: readonly Part[]): Promise<readonly Part[]>;
}

/** The caller keeps the model and the selection from changing until it settles. */
export async function uniteSelectedParts(
  editor: ModelEditor,
  operator: BooleanOperator,
): Promise<void> {
  replaceSelectedParts(editor, await operator.uniteParts(requireSeveralParts(editor)));
}

/** Like `uniteSelectedParts`, and cuts the part or group that was selected last out of the others. */
export async function subtractSelectedParts(
  editor: ModelEditor,
  operator: BooleanOperator,
): Promise<void> {
  const parts = requireSeveralParts(editor);
  const cutters = editor.listGroupParts(parts[parts.length - 1]);
  const targets = parts.filter((part) => !cutters.includes(part));
  if (targets.length === 0) throw new AppError('tools.selectSeveral');
  replaceSelectedParts(editor, await operator.subtractParts(targets, cutters));
}
