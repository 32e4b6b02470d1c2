import type { z } from 'zod';

import { AppError } from '../../errors/AppError';
import { diffChunks } from '../chunkTables';
import { assetSchema } from './asset';
import { customBlockSchema, eventBlockSchema } from './blocks';
import type { ElementContent, ElementRecord } from './element';
import { getDefaultContent } from './element';
import { uiThemeSchema } from './interfaceStyles';
import { jointSchema } from './joint';
import { projectSchema } from './project';
import type { AnyRecord } from './recordTypes';
import { prefabSchema, sceneSchema } from './scene';
import { storedElementSchema, toStoredElement } from './storedElement';
import { scriptSchema, workflowSchema } from './textFiles';
import { variableSchema } from './variable';

const SCHEMA_BY_TYPE = {
  project: projectSchema,
  scene: sceneSchema,
  prefab: prefabSchema,
  joint: jointSchema,
  variable: variableSchema,
  eventBlock: eventBlockSchema,
  customBlock: customBlockSchema,
  script: scriptSchema,
  workflow: workflowSchema,
  asset: assetSchema,
  uiTheme: uiThemeSchema,
};

/** `keyPath` locates the parsed value in its file. */
export function formatSchemaError(error: z.ZodError, keyPath: readonly PropertyKey[] = []): string {
  const [{ path: issuePath, message }] = error.issues;
  const path = [...keyPath, ...issuePath];
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

function omitUnchangedChunks(element: ElementRecord, base: ElementContent): ElementRecord {
  if (element.kind !== 'tilemap') return element;
  const { chunks } = element.props;
  // The schema reports a value of another type.
  if (typeof chunks !== 'object' || chunks === null) return element;
  const baseChunks = (base as ElementContent<'tilemap'>).props.chunks;
  return { ...element, props: { ...element.props, chunks: diffChunks(baseChunks, chunks) } };
}

function findSchemaError(record: AnyRecord, previous: AnyRecord | null): z.ZodError | undefined {
  if (record.recordType !== 'element')
    return SCHEMA_BY_TYPE[record.recordType].safeParse(record).error;
  // Only the values that changed are parsed.
  const isSameKind = previous?.recordType === 'element' && previous.kind === record.kind;
  const base = isSameKind ? previous : getDefaultContent(record.kind);
  return storedElementSchema.safeParse(toStoredElement(omitUnchangedChunks(record, base), base))
    .error;
}

/** Throws `project.invalidValue` if a file that held `record` would not load. */
export function validateRecord(record: AnyRecord, previous: AnyRecord | null): void {
  const error = findSchemaError(record, previous);
  if (error) throw new AppError('project.invalidValue', { detail: formatSchemaError(error) });
}
