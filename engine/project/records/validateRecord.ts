import type { z } from 'zod';

import { AppError } from '../../errors/AppError';
import { assetSchema } from './asset';
import { customBlockSchema, eventBlockSchema } from './blocks';
import { getDefaultContent } from './element';
import { diffFields } from './elementOverrides';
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

function findSchemaError(record: AnyRecord, previous: AnyRecord | null): z.ZodError | undefined {
  if (record.recordType !== 'element')
    return SCHEMA_BY_TYPE[record.recordType].safeParse(record).error;
  // Only the values that changed are parsed.
  const isSameKind = previous?.recordType === 'element' && previous.kind === record.kind;
  const base = isSameKind ? previous : getDefaultContent(record.kind);
  const stored = toStoredElement(record, base);
  if (stored.props?.chunks && record.kind === 'tilemap' && base.kind === 'tilemap')
    stored.props.chunks =
      diffFields((base.props as typeof record.props).chunks, record.props.chunks) ?? {};
  return storedElementSchema.safeParse(stored).error;
}

/** Throws `project.invalidValue` if a file that held `record` would not load. */
export function validateRecord(record: AnyRecord, previous: AnyRecord | null): void {
  const error = findSchemaError(record, previous);
  if (error) throw new AppError('project.invalidValue', { detail: formatSchemaError(error) });
}
