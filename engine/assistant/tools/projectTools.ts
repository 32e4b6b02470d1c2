import { z } from 'zod';

import type { ProjectCompilation } from '../../compiler/compileProject';
import { matchesQuery } from '../../i18n/matchesQuery';
import type { Language } from '../../i18n/messages';
import { deriveId } from '../../project/primitives';
import type { ProjectReader } from '../../project/ProjectReader';
import type { ProjectStore } from '../../project/ProjectStore';
import type { ToolDefinition } from '../chatProtocol';
import { PROPOSE_TOOL_NAME } from '../chatProtocol';
import { describeToolError } from '../patch/applyPatch';
import { findContainerId } from '../patch/findByName';
import { patchSchema } from '../patch/patchSchema';
import type { Proposal } from '../proposals';
import { createProposal } from '../proposals';
import {
  joinWithinBudget,
  listProblemLines,
  listProjectLines,
  listSceneLines,
} from './projectText';
import { listReferenceLines, type LoadCodeReference, REFERENCE_TOPICS } from './referenceText';

export interface ToolContext {
  store: ProjectStore;
  /** The scene or prefab that the user has open. */
  containerId: string;
  /** The language of a proposal's diff card. */
  language: Language;
  compileProject(reader: ProjectReader): Promise<ProjectCompilation>;
  loadCodeReference: LoadCodeReference;
}

export interface ToolResult {
  text: string;
  isError?: boolean;
  proposal?: Proposal;
}

interface Tool {
  description: string;
  inputSchema: z.ZodType;
  run(context: ToolContext, input: unknown): Promise<ToolResult>;
}

export const TOOL_INSTRUCTIONS = [
  'Glowsmith is a game editor on a phone. Units are metres, degrees and seconds, and y is up.',
  'A 2D camera at zoom 1 shows the design resolution at 100 pixels a metre, centred on the camera.',
  `Read the reference before using a property, behavior, block or API name. Change the project only with ${PROPOSE_TOOL_NAME}; the user reviews each proposal.`,
  'Prefer behaviors, then blocks in a blocks project or code in a code project.',
  'A block is {type, args, children}. An argument is a constant or another block, "self" is the script\'s element, getLocal reads an event\'s locals, and elseIf and else follow an if as siblings.',
].join('\n');

const startSchema = z
  .int()
  .min(0)
  .optional()
  .describe('The index of the first line, to continue a long result.');

function defineReadingTool<Shape extends z.ZodRawShape>(
  description: string,
  shape: Shape,
  listLines: (
    context: ToolContext,
    input: z.infer<z.ZodObject<Shape>>,
  ) => string[] | Promise<string[]>,
): Tool {
  const inputSchema = z.object({ ...shape, start: startSchema });
  return {
    description,
    inputSchema,
    async run(context, input) {
      const { start } = z.object({ start: startSchema }).parse(input);
      return {
        text:
          joinWithinBudget(await listLines(context, z.object(shape).parse(input)), start) ||
          'Nothing found.',
      };
    },
  };
}

/** The tools of the assistant and of the remote connector. They reach records only, never the file system. */
const TOOLS = new Map<string, Tool>(
  Object.entries({
    read_project: defineReadingTool(
      'Lists the settings, global variables, scenes, prefabs, files and assets.',
      {},
      ({ store }) => listProjectLines(store),
    ),
    read_scene: defineReadingTool(
      'Lists the elements of a scene or prefab, with their behaviors, variables and blocks. Default values are omitted.',
      { scene: z.string().optional().describe('Name or id. Defaults to the open one.') },
      ({ store, containerId }, { scene }) =>
        listSceneLines(store, findContainerId(store, scene || containerId)),
    ),
    read_file: defineReadingTool(
      'Returns a script or a CI workflow file.',
      { path: z.string() },
      ({ store }, { path }) => {
        const file =
          store.findRecord('script', deriveId(path)) ??
          store.findRecord('workflow', deriveId(path));
        if (!file) throw new Error(`No script or workflow has the path "${path}"`);
        return file.source.split('\n');
      },
    ),
    list_errors: defineReadingTool(
      'Compiles the code and the blocks, and lists the errors and warnings.',
      {},
      async ({ store, compileProject }) => listProblemLines(await compileProject(store)),
    ),
    read_reference: defineReadingTool(
      'Lists element properties, behaviors, blocks or the code API, with types and defaults.',
      {
        topic: z.enum(REFERENCE_TOPICS),
        query: z.string().optional().describe('Keeps only the lines that contain these words.'),
      },
      async ({ store, loadCodeReference }, { topic, query = '' }) =>
        (await listReferenceLines(store, topic, loadCodeReference)).filter((line) =>
          matchesQuery(query, line),
        ),
    ),
    [PROPOSE_TOOL_NAME]: {
      description:
        'Validates and compiles a list of changes, then shows it to the user, who applies or discards it. Nothing changes before that.',
      inputSchema: patchSchema,
      run: async (context, input) => ({
        text: "The proposal is valid, and waits for the user's review.",
        proposal: await createProposal(context, patchSchema.parse(input)),
      }),
    } satisfies Tool,
  }),
);

export function listToolDefinitions(): ToolDefinition[] {
  return [...TOOLS].map(([name, { description, inputSchema }]) => {
    const { $schema, ...jsonSchema } = z.toJSONSchema(inputSchema, { io: 'input' });
    return { name, description, inputSchema: jsonSchema };
  });
}

/** Never rejects: a failure is a result with `isError`, for the model to read. */
export async function runTool(
  context: ToolContext,
  name: string,
  input: unknown,
): Promise<ToolResult> {
  const tool = TOOLS.get(name);
  if (!tool) return { text: `No tool is named "${name}".`, isError: true };
  try {
    return await tool.run(context, input ?? {});
  } catch (error) {
    return { text: describeToolError(error), isError: true };
  }
}
