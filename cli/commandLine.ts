import { resolve } from 'node:path';

/** Resolves a path argument against the directory where the user ran npm. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

export function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2));
}
