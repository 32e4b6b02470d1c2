import type { MessageParameters } from '../../i18n/messages';
import type { DiagnosticCode, DiagnosticList } from '../diagnostics/DiagnosticList';
import type { CppToken } from './syntax/tokens';

/** Abandons a directive, statement or declaration. Not an `Error`, because substitution failures are frequent. */
export class CompileError {
  /** A null `code` marks the consequence of an error that is reported already. */
  constructor(
    readonly token: CppToken,
    readonly code: DiagnosticCode | null,
    readonly parameters: MessageParameters = {},
  ) {}
}

/** Runs `action` and reports the `CompileError` that it throws. Returns whether it succeeded. */
export function runWithRecovery(diagnostics: DiagnosticList, action: () => void): boolean {
  try {
    action();
    return true;
  } catch (error) {
    if (!(error instanceof CompileError)) throw error;
    if (error.code)
      diagnostics.reportError(error.token.file, error.token, error.code, error.parameters);
    return false;
  }
}
