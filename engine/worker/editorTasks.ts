import { z } from 'zod';

import { bytesSchema } from '../channel/messages';
import type { ProjectCompilation } from '../compiler/compileProject';
import type { ScriptField } from '../compiler/languageFrontEnd';
import { SCRIPT_LANGUAGES } from '../project/primitives';
import type { Part } from '../tools/model/modelDocument';

/** Validating every vertex of a mesh would block the app's thread, so only the array is checked. */
const partsSchema = z.custom<readonly Part[]>(Array.isArray);

/** The editor's own long computations. */
export const editorTasks = {
  compileProject: {
    /** The JSON of each record that `listProgramRecordTexts` lists. */
    parameters: z.object({ recordTexts: z.array(z.string()) }),
    result: z.custom<ProjectCompilation>((value) => value instanceof Object),
  },
  listScriptFields: {
    parameters: z.object({
      language: z.enum(SCRIPT_LANGUAGES),
      files: z.array(z.object({ path: z.string(), source: z.string() })),
      path: z.string(),
    }),
    result: z.custom<ScriptField[]>(Array.isArray).nullable(),
  },
  uniteParts: { parameters: z.object({ parts: partsSchema }), result: partsSchema },
  subtractParts: {
    parameters: z.object({ targets: partsSchema, cutters: partsSchema }),
    result: partsSchema,
  },
  compressGitObject: { parameters: z.object({ content: bytesSchema }), result: bytesSchema },
};
