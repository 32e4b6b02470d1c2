import type { z } from 'zod';

import type { Transaction } from '../project/ProjectReader';
import type { AssetOfType, AssetRecord } from '../project/records/asset';
import type { Steps } from '../tasks/steps';
import type { ToolEncoder } from './ToolEncoder';

export const TOOL_KEYS = ['model', 'sprite', 'sound', 'font'] as const;
export type ToolKey = (typeof TOOL_KEYS)[number];

type GeneratedField =
  'recordType' | 'id' | 'path' | 'sizeBytes' | 'storeListingId' | 'recipe' | 'contentHash';
type AssetFields = {
  [Type in AssetRecord['type']]: Omit<AssetOfType<Type>, GeneratedField>;
}[AssetRecord['type']];

/** What a tool's document becomes in the project. */
export interface ToolOutput {
  extension: string;
  /** Null for an asset type that has no file. */
  bytes: Uint8Array | null;
  fields: AssetFields;
  /** Runs in the transaction that writes `asset`. */
  updateDependents?(transaction: Transaction, asset: AssetRecord): void;
}

/** A tool edits a JSON document, which the asset keeps as its recipe. */
export interface AssetTool<Document> {
  key: ToolKey;
  schema: z.ZodType<Document>;
  /** Validates the long fields of what may be a document, after which `schema` takes little time. */
  prevalidate?(value: unknown): Steps;
  initialDocument: Document;
  /** Throws an `AppError` if `document` has nothing to save. */
  requireContent?(document: Document): void;
  createOutput(document: Document, encoder: ToolEncoder): Promise<ToolOutput>;
}

/** Returns null if `value` is no valid document of `tool`. */
export function* parseDocument<Document>(
  tool: AssetTool<Document>,
  value: unknown,
): Steps<Document | null> {
  if (tool.prevalidate) yield* tool.prevalidate(value);
  return tool.schema.safeParse(value).data ?? null;
}

/** Returns the tool that can edit `asset`, with the id of the asset that holds the document. */
export function findEditingTool(asset: AssetRecord): { toolKey: ToolKey; assetId: string } | null {
  const toolKey =
    asset.type === 'font' ? 'font' : TOOL_KEYS.find((key) => key === asset.recipe?.tool);
  return toolKey
    ? { toolKey, assetId: asset.type === 'animation' ? asset.imageId : asset.id }
    : null;
}
