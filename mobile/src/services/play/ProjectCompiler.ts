import type { ProjectCompilation } from '@glowsmith/engine/compiler/compileProject';
import type { Problem } from '@glowsmith/engine/compiler/diagnostics/DiagnosticList';
import type { RecordChange } from '@glowsmith/engine/project/changeSet';
import type { ProjectSession } from '@glowsmith/engine/project/storage/ProjectSession';
import { compileInWorker } from '@glowsmith/engine/worker/compileInWorker';

import type { RunWorkerTask } from '~/services/worker/WorkerTaskQueue';

export const COMPILE_DELAY_MILLISECONDS = 600;

type CompilerSession = Pick<ProjectSession, 'store' | 'history'>;

/** Moving or restyling an element, the commonest edit, cannot change what compiles. */
function affectsProgram({ before, after }: RecordChange): boolean {
  if (before?.recordType !== 'element' || after?.recordType !== 'element') return true;
  return (
    before.name !== after.name ||
    before.scripts !== after.scripts ||
    before.behaviors !== after.behaviors
  );
}

/** Compiles an open project on demand, and in the background while anything watches its problems. */
export class ProjectCompiler {
  private problems: readonly Problem[] = [];
  private compilation: Promise<ProjectCompilation> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly session: CompilerSession,
    private readonly runTask: RunWorkerTask,
  ) {
    session.store.subscribe((changes) => {
      if (!changes.some(affectsProgram)) return;
      this.compilation = null;
      this.scheduleCompilation();
    });
  }

  /** Returns those of the latest finished compilation. */
  getProblems = (): readonly Problem[] => this.problems;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    this.scheduleCompilation();
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) clearTimeout(this.timer);
    };
  };

  /** Returns the compilation of the project as it is now. */
  async compileProject(): Promise<ProjectCompilation> {
    const compilation = (this.compilation ??= compileInWorker(this.runTask, this.session.store));
    const result = await compilation.catch((error: unknown) => {
      // The worker page may have crashed, so the next call compiles again.
      if (compilation === this.compilation) this.compilation = null;
      throw error;
    });
    if (compilation !== this.compilation) return this.compileProject();
    if (result.problems !== this.problems && result.problems.length + this.problems.length > 0) {
      this.problems = result.problems;
      for (const listener of [...this.listeners]) listener();
    }
    return result;
  }

  private scheduleCompilation(): void {
    clearTimeout(this.timer);
    if (this.listeners.size === 0) return;
    this.timer = setTimeout(() => {
      if (this.session.history.isGestureActive) this.scheduleCompilation();
      // A compiler that throws does so again when Play asks for the result, which reports it.
      else this.compileProject().catch(() => undefined);
    }, COMPILE_DELAY_MILLISECONDS);
  }
}

const compilers = new WeakMap<CompilerSession, ProjectCompiler>();

export function getProjectCompiler(
  session: CompilerSession,
  runTask: RunWorkerTask,
): ProjectCompiler {
  const compiler = compilers.get(session) ?? new ProjectCompiler(session, runTask);
  compilers.set(session, compiler);
  return compiler;
}
