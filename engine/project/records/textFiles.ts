import { z } from 'zod';

import { getExtension, isSafeRelativePath } from '../../files/paths';
import type { ScriptLanguage } from '../primitives';
import { deriveId, idSchema, SCRIPT_LANGUAGES } from '../primitives';

const LANGUAGE_BY_EXTENSION = new Map<string, ScriptLanguage>([
  ['cs', 'csharp'],
  ['java', 'java'],
  ['cpp', 'cpp'],
  ['cc', 'cpp'],
  ['h', 'cpp'],
  ['hpp', 'cpp'],
]);

export function findScriptLanguage(path: string): ScriptLanguage | undefined {
  return LANGUAGE_BY_EXTENSION.get(getExtension(path));
}

export function isScriptPath(path: string): boolean {
  return path.startsWith('scripts/') && isSafeRelativePath(path) && !!findScriptLanguage(path);
}

export function isWorkflowPath(path: string): boolean {
  return /^(\.github\/workflows\/[\w.-]+\.ya?ml|\.gitlab-ci\.yml)$/.test(path);
}

/** The id is `deriveId(path)`, so a rename removes one record and adds another. */
export const scriptSchema = z.strictObject({
  recordType: z.literal('script'),
  id: idSchema,
  path: z.string().refine(isScriptPath, 'Expected a source file below scripts/'),
  language: z.enum(SCRIPT_LANGUAGES),
  source: z.string(),
});
export type ScriptRecord = z.infer<typeof scriptSchema>;

export const workflowSchema = z.strictObject({
  recordType: z.literal('workflow'),
  id: idSchema,
  path: z.string().refine(isWorkflowPath, 'Expected a GitHub Actions or GitLab CI file'),
  source: z.string(),
});
export type WorkflowRecord = z.infer<typeof workflowSchema>;

/** Throws if `path` has no script extension. */
export function createScriptRecord(path: string, source: string): ScriptRecord {
  const language = findScriptLanguage(path);
  if (!language) throw new Error(`path has no script extension: ${path}`);
  return { recordType: 'script', id: deriveId(path), path, language, source };
}

export function createWorkflowRecord(path: string, source: string): WorkflowRecord {
  return { recordType: 'workflow', id: deriveId(path), path, source };
}
