import { NodeIO } from '@gltf-transform/core';
import validator from 'gltf-validator';

import { openImportSession } from '../../assets/testing/openImportSession';
import { getCrossProduct } from '../../editor/geometry/vectors';
import { getDotProduct } from '../../runtime/vectorMath';
import { DocumentHistory } from '../DocumentHistory';
import { createLocalOperator } from './createLocalOperator';
import { extrudeFace, offsetFace } from './faceEdits';
import { flattenVectors, getVertex, listBoundaryEdges, splitTriples } from './faceMesh';
import {
  addPrimitive,
  duplicateParts,
  flipParts,
  groupParts,
  mirrorParts,
  subtractSelectedParts,
  uniteSelectedParts,
  updateSelectedFace,
  updateSelectedParts,
} from './modelCommands';
import { MODEL_PRIMITIVES, modelDocumentSchema } from './modelDocument';
import { ModelEditor } from './ModelEditor';
import { listModelHandles } from './modelGizmo';
import { encodeModel, modelTool } from './modelTool';
import { getShapeMesh } from './partGeometry';

const localOperator = createLocalOperator();

function createEditor(...primitives) {
  const editor = new ModelEditor(new DocumentHistory(modelTool.initialDocument));
  editor.state.setState({ viewportSize: { width: 400, height: 400 } });
  for (const primitive of primitives) addPrimitive(editor, primitive);
  return editor;
}

function setTransform(editor, changes) {
  updateSelectedParts(editor, ({ transform }) => ({ transform: { ...transform, ...changes } }));
}

/** Both are selected. They overlap in a cube of 0.5 m. */
function createOverlappingBoxes() {
  const editor = createEditor('box', 'box');
  setTransform(editor, { pos: { x: 0.5, y: 1, z: 0.5 } });
  editor.selectParts(editor.parts);
  return editor;
}

function tapWorldPoint(editor, point) {
  editor.pointers.handlePointerDown({ id: 0, ...editor.projection.projectPoint(point) });
  editor.pointers.handlePointerUp(0);
}

function selectFaceAt(editor, point) {
  editor.selection.setState({ isFaceMode: true });
  tapWorldPoint(editor, point);
}

function dragArrowUp(editor, distance) {
  const [start] = listModelHandles(editor).find(({ axis }) => axis === 'y').points;
  editor.state.setState({ isSnapping: true });
  editor.pointers.handlePointerDown({ id: 0, ...start });
  editor.pointers.handlePointerMove([{ id: 0, x: start.x, y: start.y - distance }]);
  editor.pointers.handlePointerUp(0);
}

const createOutput = (editor) => encodeModel(editor.history.document);

async function readPrimitives(editor) {
  return (await new NodeIO().readBinary(createOutput(editor).bytes))
    .getRoot()
    .listMeshes()[0]
    .listPrimitives();
}

/** The signed volume of the saved file, which is positive for a closed surface that faces outwards. */
async function measureVolume(editor) {
  let volume = 0;
  for (const primitive of await readPrimitives(editor)) {
    const positions = primitive.getAttribute('POSITION').getArray();
    for (const triangle of splitTriples([...primitive.getIndices().getArray()])) {
      const [first, second, third] = triangle.map((index) => getVertex(positions, index));
      volume += getDotProduct(first, getCrossProduct(second, third)) / 6;
    }
  }
  return volume;
}

describe('parts', () => {
  test('a new part rests on the selected one', () => {
    expect(createEditor('box', 'sphere').parts[1].transform.pos).toEqual({ x: 0, y: 1.5, z: 0 });
  });

  test('a tap on one part of a group selects the group', () => {
    const editor = createOverlappingBoxes();
    groupParts(editor);
    editor.selectParts([]);
    tapWorldPoint(editor, { x: 0.5, y: 1.5, z: 0.5 });
    expect(editor.listSelectedParts()).toHaveLength(2);
  });

  test('a duplicate of a group is another group', () => {
    const editor = createOverlappingBoxes();
    groupParts(editor);
    duplicateParts(editor);
    const [first, , third, fourth] = editor.parts.map(({ groupId }) => groupId);
    expect(third).toBe(fourth);
    expect(third).not.toBe(first);
  });

  test('the arrow moves the selection along its axis', () => {
    const editor = createEditor('box');
    const { projection } = editor;
    const pixelsPerMeter =
      projection.projectPoint({ x: 0, y: 1.5, z: 0 }).y -
      projection.projectPoint({ x: 0, y: 2.5, z: 0 }).y;
    dragArrowUp(editor, pixelsPerMeter);
    expect(editor.parts[0].transform.pos).toEqual({ x: 0, y: 1.5, z: 0 });
  });

  test('a mirrored copy makes the model symmetric', () => {
    const editor = createEditor('wedge');
    setTransform(editor, { pos: { x: 2, y: 0, z: 1 }, rot: { x: 10, y: 30, z: 50 } });
    const { min, max } = createOutput(editor).fields.bounds;
    mirrorParts(editor, 'x');
    expect(createOutput(editor).fields.bounds).toEqual({ min: { ...min, x: -max.x }, max });
  });

  test('a flipped part still faces outwards', async () => {
    const editor = createEditor('wedge');
    flipParts(editor, 'z');
    expect(await measureVolume(editor)).toBeCloseTo(0.5);
  });

  test('a scale of 0 is refused', () => {
    expect(() => setTransform(createEditor('box'), { scale: { x: 0, y: 1, z: 1 } })).toThrow(
      expect.objectContaining({ code: 'tools.zeroScale' }),
    );
  });
});

describe('boolean operations', () => {
  test('a union counts the overlap once', async () => {
    const editor = createOverlappingBoxes();
    await uniteSelectedParts(editor, localOperator);
    expect(await measureVolume(editor)).toBeCloseTo(2 - 0.125);
  });

  test('a union joins a chain of overlapping parts and keeps a separate one', async () => {
    const editor = createEditor();
    for (const x of [0, 1.5, 5, 0.75]) {
      addPrimitive(editor, 'box');
      updateSelectedParts(editor, ({ transform }) => ({
        transform: { ...transform, pos: { x, y: 0, z: 0 } },
      }));
    }
    editor.selectParts(editor.parts);
    await uniteSelectedParts(editor, localOperator);
    expect(await measureVolume(editor)).toBeCloseTo(2.5 + 1);
  });

  test('a subtraction removes the overlap and the last part', async () => {
    const editor = createOverlappingBoxes();
    await subtractSelectedParts(editor, localOperator);
    expect(await measureVolume(editor)).toBeCloseTo(1 - 0.125);
  });

  test('each plane of a result is one face', async () => {
    const editor = createOverlappingBoxes();
    await subtractSelectedParts(editor, localOperator);
    expect(getShapeMesh(editor.parts[0].shape).faces).toHaveLength(6 + 3);
  });

  test('a cut that is flush with a slanted face opens that face', async () => {
    const editor = createEditor('box', 'box');
    const rot = { x: 30, y: 0, z: 0 };
    editor.selectParts([editor.parts[0]]);
    setTransform(editor, { pos: { x: 0, y: 0, z: 0 }, rot });
    editor.selectParts([editor.parts[1]]);
    // 0.45 m along the slanted y axis, rounded as a stored position is.
    setTransform(editor, {
      pos: { x: 0, y: 0.389711, z: 0.225 },
      rot,
      scale: { x: 0.5, y: 0.1, z: 0.5 },
    });
    editor.selectParts(editor.parts);
    await subtractSelectedParts(editor, localOperator);
    expect(getShapeMesh(editor.parts[0].shape).faces).toHaveLength(6 + 5);
  });

  test('a union of spheres has no open edge', async () => {
    const editor = createEditor('sphere', 'sphere');
    setTransform(editor, { pos: { x: 0.6, y: 0.5, z: 0.02 } });
    editor.selectParts(editor.parts);
    await uniteSelectedParts(editor, localOperator);
    expect(listBoundaryEdges(getShapeMesh(editor.parts[0].shape).faces.flat())).toEqual([]);
  });

  test('a part whose faces share no vertices can be merged', async () => {
    const editor = createOverlappingBoxes();
    const { positions, faces } = getShapeMesh(editor.parts[0].shape);
    const mesh = {
      positions: flattenVectors(faces.flat().map((index) => getVertex(positions, index))),
      faces: splitTriples([...faces.flat().keys()]),
    };
    updateSelectedParts(editor, () => ({ shape: { type: 'mesh', mesh } }));
    await uniteSelectedParts(editor, localOperator);
    expect(await measureVolume(editor)).toBeCloseTo(2 - 0.125);
  });

  test.each([
    ['tools.noOverlap', { pos: { x: 5, y: 0, z: 0 } }],
    ['tools.nothingRemains', { scale: { x: 9, y: 9, z: 9 } }],
  ])('a subtraction is refused with %s', async (code, transform) => {
    const editor = createEditor('box', 'box');
    setTransform(editor, transform);
    editor.selectParts(editor.parts);
    await expect(subtractSelectedParts(editor, localOperator)).rejects.toMatchObject({ code });
  });

  test('operands past the triangle limit are refused', async () => {
    const editor = createEditor(...Array(100).fill('sphere'));
    editor.selectParts(editor.parts);
    await expect(uniteSelectedParts(editor, localOperator)).rejects.toMatchObject({
      code: 'tools.tooManyTriangles',
    });
  });
});

describe('faces', () => {
  const TOP_CENTER = { x: 0.1, y: 1, z: 0 };

  test('an extrusion adds the area of the face times the distance', async () => {
    const editor = createEditor('box');
    selectFaceAt(editor, TOP_CENTER);
    updateSelectedFace(editor, (face) => extrudeFace(face, 0.5));
    expect(await measureVolume(editor)).toBeCloseTo(1.5);
  });

  test('the wall of an extrusion is a face of its own', async () => {
    const editor = createEditor('box');
    selectFaceAt(editor, TOP_CENTER);
    updateSelectedFace(editor, (face) => extrudeFace(face, 0.5));
    selectFaceAt(editor, { x: 0, y: 1.25, z: 0.5 });
    updateSelectedFace(editor, (face) => extrudeFace(face, 1));
    expect(await measureVolume(editor)).toBeCloseTo(1.5 + 0.5);
  });

  test('an offset is in metres and outwards on a scaled, mirrored part', async () => {
    const editor = createEditor('box');
    setTransform(editor, { pos: { x: 0, y: 0, z: 0 }, scale: { x: -1, y: 2, z: 1 } });
    selectFaceAt(editor, TOP_CENTER);
    updateSelectedFace(editor, (face) => offsetFace(face, 0.25));
    expect(await measureVolume(editor)).toBeCloseTo(2.25);
  });

  test('the arrow moves the selected face alone', () => {
    const editor = createEditor('box');
    selectFaceAt(editor, TOP_CENTER);
    dragArrowUp(editor, 50);
    const { min, max } = createOutput(editor).fields.bounds;
    expect(min.y).toBe(0);
    expect(max.y).toBeGreaterThan(1.5);
  });
});

describe('the GLB', () => {
  async function createVariedModel() {
    const editor = createEditor('box', 'sphere');
    setTransform(editor, { pos: { x: 0.2, y: 1, z: 0 } });
    editor.selectParts(editor.parts);
    await subtractSelectedParts(editor, localOperator);
    selectFaceAt(editor, { x: 0, y: 0.2, z: 0.5 });
    updateSelectedFace(editor, (face) => extrudeFace(face, 0));
    for (const primitive of MODEL_PRIMITIVES) addPrimitive(editor, primitive);
    updateSelectedParts(editor, () => ({ finish: 'glow', isSmooth: false }));
    setTransform(editor, { rot: { x: 20, y: 40, z: 0 }, scale: { x: 1, y: 3, z: 0.1 } });
    mirrorParts(editor, 'x');
    return editor;
  }

  test('passes the Khronos validator without errors or warnings', async () => {
    const { issues } = await validator.validateBytes(createOutput(await createVariedModel()).bytes);
    expect(issues).toMatchObject({ numErrors: 0, numWarnings: 0 });
  });

  test('imports again with the same triangle count', async () => {
    const { bytes, fields } = createOutput(await createVariedModel());
    const { importBytes, getAsset } = await openImportSession();
    await importBytes({ 'model.glb': bytes });
    expect(getAsset('assets/model.glb').triangleCount).toBe(fields.triangleCount);
  });

  test('has a recipe that survives JSON', async () => {
    const { document } = (await createVariedModel()).history;
    expect(modelDocumentSchema.parse(JSON.parse(JSON.stringify(document)))).toEqual(document);
  });

  test('stores colours in linear space', async () => {
    const editor = createEditor('box');
    updateSelectedParts(editor, () => ({ color: '#808080' }));
    const [primitive] = await readPrimitives(editor);
    expect(primitive.getMaterial().getBaseColorFactor()[0]).toBeCloseTo(0.2159, 4);
  });

  test('has smooth normals on a sphere', async () => {
    const [primitive] = await readPrimitives(createEditor('sphere'));
    // 16 segments of 7 rings, and two poles.
    expect(primitive.getAttribute('NORMAL').getCount()).toBe(16 * 7 + 2);
  });
});
