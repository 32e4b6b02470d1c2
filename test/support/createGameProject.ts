import { createHash } from 'node:crypto';

import { encodePng } from '@glowsmith/engine/assets/images/encodePng';
import { addElement } from '@glowsmith/engine/project/edits/elementEdits';
import { createId } from '@glowsmith/engine/project/primitives';
import { createScriptRecord } from '@glowsmith/engine/project/records/textFiles';
import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';

export const createVector = (x = 0, y = 0, z = 0) => ({ x, y, z });

export function createBehavior(behaviorKey: string, params = {}) {
  return { id: createId(), behaviorKey, enabled: true, params };
}

/** `rows` are strings of keys of `palette`, one a pixel, whose values are `#RRGGBB[AA]`. */
export function drawPng(rows: string[], palette: Record<string, string>) {
  const size = { width: rows[0].length, height: rows.length };
  const hex = [...rows.join('')].map((key) => palette[key].slice(1).padEnd(8, 'F')).join('');
  return { ...size, bytes: encodePng(Buffer.from(hex, 'hex'), size) };
}

/** A test project with functions that add assets and scripts, as the editor would. */
export function createGameProject(options = {}) {
  const project = createTestProject(options);
  const { store, history, sceneId } = project;
  const assetContents = new Map<string, Uint8Array>();
  const putRecord = (record) => (
    history.applyEdit((transaction) => transaction.putRecord(record)),
    record
  );

  function addAsset(fileName: string, fields, bytes?: Uint8Array) {
    const contentHash = bytes && createHash('sha256').update(bytes).digest('hex');
    if (bytes) assetContents.set(contentHash, bytes);
    const common = {
      recordType: 'asset',
      id: createId(),
      path: `assets/${fileName}`,
      sizeBytes: bytes?.length ?? 0,
      storeListingId: null,
    };
    return putRecord({ ...common, ...(bytes && { contentHash }), ...fields });
  }

  return {
    ...project,
    assetContents,
    putRecord,
    addAsset,
    addImage({ bytes, ...size }, pixelsPerUnit = 100) {
      return addAsset(
        `image${assetContents.size}.png`,
        { type: 'image', ...size, pixelsPerUnit },
        bytes,
      );
    },
    addModel(bytes: Uint8Array, clips = []) {
      const bounds = { min: createVector(-0.5, -0.5, -0.5), max: createVector(0.5, 0.5, 0.5) };
      return addAsset(
        `model${assetContents.size}.glb`,
        { type: 'glb', triangleCount: 0, textureCount: 0, bounds, clips, defaultScale: 1 },
        bytes,
      );
    },
    /** Adds a C# script with the class members in `body`, and returns its attachment. */
    addScript(className: string, body: string) {
      const { path } = putRecord(
        createScriptRecord(
          `scripts/${className}.cs`,
          `using Glowsmith;\n\npublic class ${className} : Script\n{\n${body}\n}\n`,
        ),
      );
      return { id: createId(), path, enabled: true, params: {} };
    },
    /** Adds many elements, sprites by default, in one edit. */
    addAll(elements) {
      history.applyEdit((transaction) => {
        for (const element of elements)
          addElement(transaction, {
            kind: 'sprite',
            name: 'Element',
            containerId: sceneId,
            ...element,
          });
      });
    },
    updateProject: (fields) => putRecord({ ...store.getProject(), ...fields }),
    updateScene({ environment = {}, ...fields }) {
      const scene = store.getRecord('scene', sceneId);
      putRecord({ ...scene, ...fields, environment: { ...scene.environment, ...environment } });
    },
  };
}

export type GameProject = ReturnType<typeof createGameProject>;
