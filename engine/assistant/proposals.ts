import { z } from 'zod';

import { describeProblem, formatProblem } from '../compiler/diagnostics/describeProblem';
import type { Problem } from '../compiler/diagnostics/DiagnosticList';
import type { ChangeSet } from '../project/changeSet';
import { formatJson } from '../project/format/formatJson';
import { deriveId } from '../project/primitives';
import { ProjectStore } from '../project/ProjectStore';
import { runInSlices } from '../tasks/steps';
import { ChangeDescriber, changeLineSchema } from './ChangeDescriber';
import { applyPatch } from './patch/applyPatch';
import type { Patch } from './patch/patchSchema';
import { patchSchema } from './patch/patchSchema';
import type { ToolContext } from './tools/projectTools';

export const proposalSchema = z.object({
  patch: patchSchema,
  /** The scene or prefab that was open, which is the patch's default. */
  containerId: z.string(),
  /** A hash of the records that the patch changes, as they were when it was proposed. */
  baseHash: z.string(),
  lines: z.array(changeLineSchema),
  state: z.enum(['pending', 'applied', 'discarded']),
});
export type Proposal = z.infer<typeof proposalSchema>;

function hashBaseRecords(changes: ChangeSet): string {
  const records = changes
    .flatMap(({ before }) => before ?? [])
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  return deriveId(formatJson(records));
}

/** Returns what the patch would change now, or null if that is no longer what the user reviewed. */
export function findCurrentChanges(
  store: ProjectStore,
  { patch, containerId, baseHash }: Proposal,
): ChangeSet | null {
  try {
    const { changes } = store.previewEdit((transaction) =>
      applyPatch(transaction, patch, containerId),
    );
    return hashBaseRecords(changes) === baseHash ? changes : null;
  } catch {
    // Something that the patch refers to was deleted or renamed.
    return null;
  }
}

/** Lists the errors that a patch causes, or leaves in a file that it writes. */
function listPatchErrors(
  patch: Patch,
  previousProblems: readonly Problem[],
  problems: readonly Problem[],
): Problem[] {
  const getKey = (problem: Problem): string =>
    JSON.stringify([describeProblem(problem, 'en'), problem.location]);
  const previousKeys = new Set(previousProblems.map(getKey));
  const isInWrittenFile = ({ location }: Problem): boolean =>
    patch.changes.some(
      ({ action, path }) => action === 'write_file' && 'path' in location && location.path === path,
    );
  return problems.filter(
    (problem) =>
      problem.severity === 'error' &&
      (isInWrittenFile(problem) || !previousKeys.has(getKey(problem))),
  );
}

/** Validates and compiles a patch on a copy of the project. Throws an error for the model to read. */
export async function createProposal(
  { store, containerId, language, compileProject }: ToolContext,
  patch: Patch,
): Promise<Proposal> {
  const records = store.listAllRecords();
  const before = await runInSlices(ProjectStore.createInSteps(records));
  const after = await runInSlices(ProjectStore.createInSteps(records));
  const { changes } = after.runEdit((transaction) => applyPatch(transaction, patch, containerId));
  if (changes.length === 0) throw new Error('The changes leave the project as it is.');
  const errors = listPatchErrors(
    patch,
    (await compileProject(before)).problems,
    (await compileProject(after)).problems,
  );
  if (errors.length > 0)
    throw new Error(
      `The project would not compile:\n${errors.map((error) => formatProblem(error, 'en')).join('\n')}`,
    );
  const lines = new ChangeDescriber({ before, after }, language).describeChanges(changes);
  return { patch, containerId, baseHash: hashBaseRecords(changes), lines, state: 'pending' };
}
