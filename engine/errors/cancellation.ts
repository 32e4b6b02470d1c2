import { AppError } from './AppError';

/** The part of `AbortSignal` that engine code reads. */
export interface CancellationSignal {
  readonly aborted: boolean;
}

export function throwIfCancelled(signal: CancellationSignal | undefined): void {
  if (signal?.aborted) throw new AppError('cancelled');
}
