import type { MessageParameters } from '../../i18n/messages';
import type { diagnosticMessages } from '../../locales/compiler/diagnosticMessages';
import type { SourceFile, SourceRange, Span } from './SourceFile';

export type DiagnosticCode = keyof typeof diagnosticMessages;

interface ProblemContent {
  /** An error disables Play. */
  severity: 'error' | 'warning';
  code: DiagnosticCode;
  parameters: MessageParameters;
}

export interface Diagnostic extends ProblemContent {
  location: SourceRange;
}

/** A row of the error panel. `describeProblem` gives its text. */
export type Problem =
  Diagnostic | (ProblemContent & { location: { blockId: string } | { elementId: string } });

/** Later diagnostics are dropped. */
export const MAX_DIAGNOSTIC_COUNT = 100;

export function hasErrors(problems: readonly Problem[]): boolean {
  return problems.some((problem) => problem.severity === 'error');
}

/** Collects at most one diagnostic per source position. */
export class DiagnosticList {
  private readonly diagnosticsByPosition = new Map<string, Diagnostic>();

  get count(): number {
    return this.diagnosticsByPosition.size;
  }

  reportError(
    file: SourceFile,
    span: Span,
    code: DiagnosticCode,
    parameters: MessageParameters = {},
  ): void {
    const position = `${span.start} ${file.path}`;
    if (this.count >= MAX_DIAGNOSTIC_COUNT || this.diagnosticsByPosition.has(position)) return;
    this.diagnosticsByPosition.set(position, {
      severity: 'error',
      code,
      parameters,
      location: file.getRange(span),
    });
  }

  /** Sorted by path, then by position. */
  listDiagnostics(): Diagnostic[] {
    return [...this.diagnosticsByPosition.values()].sort(
      ({ location: first }, { location: second }) =>
        first.path === second.path ? first.start - second.start : first.path < second.path ? -1 : 1,
    );
  }
}
