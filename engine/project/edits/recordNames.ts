import { AppError } from '../../errors/AppError';
import { findProjectNameError } from '../createProject';

/** Returns why `name` cannot name a scene, prefab or element, or null. The rules are a project name's. */
export function findNameError(name: string, otherNames: readonly string[] = []): AppError | null {
  const error = findProjectNameError(name, otherNames);
  return error?.code === 'project.nameTaken' ? new AppError('editor.nameTaken') : error;
}

/** Returns the trimmed name, or throws the error of `findNameError`. */
export function parseName(name: string, otherNames: readonly string[] = []): string {
  const error = findNameError(name, otherNames);
  if (error) throw error;
  return name.trim();
}

/** Returns `name` if it is unused. Otherwise counts up from its trailing number: "Level 1" gives "Level 2". */
export function createUniqueName(name: string, otherNames: readonly string[]): string {
  const usedNames = new Set(otherNames.map((otherName) => otherName.toLowerCase()));
  return findUnusedName(name, (candidate) => usedNames.has(candidate.toLowerCase()));
}

/** Like `createUniqueName`, for names that an index holds. */
export function findUnusedName(name: string, isUsed: (name: string) => boolean): string {
  const [, stem = name, suffix = '1'] = /^(.*) (\d{1,9})$/.exec(name) ?? [];
  let uniqueName = name;
  for (let number = Number(suffix) + 1; isUsed(uniqueName); number += 1) {
    uniqueName = `${stem} ${number}`;
  }
  return uniqueName;
}
