import type { TreeObject } from 'isomorphic-git';
import { z } from 'zod';

import type { CodeReference } from '../assistant/tools/referenceText';
import { bytesSchema } from '../channel/messages';
import type { ProjectCompilation } from '../compiler/compileProject';
import type { ApiReferenceSection, ScriptField } from '../compiler/languageFrontEnd';
import type { FileDiff } from '../git/diff/createFileDiff';
import type { AssetMerge, AssetMergeRequest } from '../git/merge/mergeAssets';
import type { ContentMerge, ContentMergeRequest } from '../git/merge/mergeContents';
import type { UnpackedResponse } from '../git/pack/packfiles';
import type { LooseObject } from '../git/repository/looseObjects';
import { SCRIPT_LANGUAGES } from '../project/primitives';
import type { ToolOutput } from '../tools/assetTool';
import type { ModelDocument, Part } from '../tools/model/modelDocument';
import type { SoundDocument } from '../tools/sound/soundDocument';
import type { SpriteDocument } from '../tools/sprite/spriteDocument';

/** Only the app's own code produces these values, and validating all of one would block its thread. */
function declareObject<Value>(): z.ZodType<Value> {
  return z.custom<Value>((value) => typeof value === 'object' && value !== null);
}

const partsSchema = declareObject<readonly Part[]>();

/** The editor's own long computations. */
export const editorTasks = {
  compileProject: {
    /** The JSON of each record that `listProgramRecordTexts` lists. */
    parameters: z.object({ recordTexts: z.array(z.string()) }),
    result: declareObject<ProjectCompilation>(),
  },
  listScriptFields: {
    parameters: z.object({
      language: z.enum(SCRIPT_LANGUAGES),
      files: z.array(z.object({ path: z.string(), source: z.string() })),
      path: z.string(),
    }),
    result: declareObject<ScriptField[]>().nullable(),
  },
  listApiReference: {
    parameters: z.enum(SCRIPT_LANGUAGES),
    result: declareObject<ApiReferenceSection[]>(),
  },
  loadCodeReference: {
    parameters: z.enum(SCRIPT_LANGUAGES),
    result: declareObject<CodeReference>(),
  },
  createStarterSource: {
    parameters: z.object({ language: z.enum(SCRIPT_LANGUAGES), path: z.string() }),
    result: z.string(),
  },
  uniteParts: { parameters: z.object({ parts: partsSchema }), result: partsSchema },
  subtractParts: {
    parameters: z.object({ targets: partsSchema, cutters: partsSchema }),
    result: partsSchema,
  },
  encodeModel: { parameters: declareObject<ModelDocument>(), result: declareObject<ToolOutput>() },
  encodeSprite: { parameters: declareObject<SpriteDocument>(), result: bytesSchema },
  renderSound: {
    parameters: declareObject<SoundDocument>(),
    result: z.object({
      bytes: bytesSchema,
      durationSeconds: z.number(),
      peaks: z.array(z.number()),
    }),
  },
  compressGitObject: { parameters: z.object({ content: bytesSchema }), result: bytesSchema },
  decompressGitObject: { parameters: z.object({ content: bytesSchema }), result: bytesSchema },
  decodeGitTree: { parameters: declareObject<LooseObject>(), result: declareObject<TreeObject>() },
  encodeGitTree: { parameters: declareObject<TreeObject>(), result: declareObject<LooseObject>() },
  createGitPack: {
    parameters: z.object({ objects: declareObject<LooseObject[]>() }),
    result: bytesSchema,
  },
  unpackGitObjects: {
    parameters: z.object({ pack: bytesSchema }),
    result: declareObject<LooseObject[]>(),
  },
  unpackGitResponse: {
    parameters: z.object({ response: bytesSchema }),
    result: declareObject<UnpackedResponse>(),
  },
  mergeFileContents: {
    parameters: declareObject<ContentMergeRequest>(),
    result: declareObject<ContentMerge>().nullable(),
  },
  mergeGitAssets: {
    parameters: declareObject<AssetMergeRequest>(),
    result: declareObject<AssetMerge>(),
  },
  createFileDiff: {
    parameters: z.object({
      path: z.string(),
      before: declareObject<LooseObject>().nullable(),
      after: bytesSchema.nullable(),
    }),
    result: declareObject<FileDiff>(),
  },
};
