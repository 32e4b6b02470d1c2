import type { ScriptFailure } from '../compiler/programInterface';
import type { ErrorCode } from '../errors/AppError';
import { AppError } from '../errors/AppError';
import type { MessageParameters } from '../i18n/messages';
import type { GameHost, LogEntry } from './GameHost';
import { MAX_LOG_ENTRY_COUNT, MAX_LOG_MESSAGE_LENGTH } from './limits';

function createErrorEntry(
  level: LogEntry['level'],
  { message, code, parameters }: AppError,
): LogEntry {
  return { level, message, code, parameters };
}

/** Passes entries to the host, up to the limits of one run. */
export class GameLog {
  private entryCounts = { info: 0, warning: 0, error: 0 };
  private readonly reportedWarnings = new Set<string>();
  private readonly reportedParameters = new Set<MessageParameters>();

  constructor(private readonly host: GameHost) {}

  reset(): void {
    this.entryCounts = { info: 0, warning: 0, error: 0 };
    this.reportedWarnings.clear();
    this.reportedParameters.clear();
  }

  write(entry: LogEntry): void {
    const entryCount = ++this.entryCounts[entry.level];
    if (entryCount <= MAX_LOG_ENTRY_COUNT) {
      this.host.log({ ...entry, message: entry.message.slice(0, MAX_LOG_MESSAGE_LENGTH) });
    } else if (entryCount === MAX_LOG_ENTRY_COUNT + 1) {
      this.host.log(
        createErrorEntry('warning', new AppError('runtime.logLimit', { max: MAX_LOG_ENTRY_COUNT })),
      );
    }
  }

  /** Logs each distinct warning once. A caller can keep the `parameters` of one code, so that a repeat allocates nothing. */
  warn(code: ErrorCode, parameters: MessageParameters = {}): void {
    if (this.reportedParameters.has(parameters)) return;
    const key = code + Object.values(parameters).join();
    if (this.reportedWarnings.has(key) || this.entryCounts.warning > MAX_LOG_ENTRY_COUNT) return;
    this.reportedWarnings.add(key);
    this.reportedParameters.add(parameters);
    this.write(createErrorEntry('warning', new AppError(code, parameters)));
  }

  reportFailure({ message, location, cause }: ScriptFailure): void {
    const entry: LogEntry =
      cause instanceof AppError ? createErrorEntry('error', cause) : { level: 'error', message };
    this.write(location ? { ...entry, location } : entry);
  }
}
