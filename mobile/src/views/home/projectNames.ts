import { findProjectNameError } from '@glowsmith/engine/project/createProject';
import { MAX_PROJECT_NAME_LENGTH } from '@glowsmith/engine/project/records/project';
import type { ProjectSummary } from '@glowsmith/engine/project/storage/projectSummary';

export function listProjectNames(summaries: readonly ProjectSummary[]): string[] {
  return summaries.flatMap(({ project }) => (project ? [project.name] : []));
}

/** Returns `name`, or the first of "name 2", "name 3", … that is available and short enough. */
export function suggestProjectName(name: string, takenNames: readonly string[]): string {
  let candidate = name;
  for (let number = 2; findProjectNameError(candidate, takenNames); number += 1) {
    const suffix = ` ${number}`;
    candidate =
      [...name]
        .slice(0, MAX_PROJECT_NAME_LENGTH - suffix.length)
        .join('')
        .trimEnd() + suffix;
  }
  return candidate;
}

/** Ignores case and accents, so that "elan" finds "Élan". */
export function filterProjects(
  summaries: readonly ProjectSummary[],
  query: string,
): ProjectSummary[] {
  const normalizeText = (text: string): string =>
    text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  const normalizedQuery = normalizeText(query.trim());
  return summaries.filter(({ project }) =>
    normalizeText(project?.name ?? '').includes(normalizedQuery),
  );
}
