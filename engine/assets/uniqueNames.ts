/** Returns `name`, or the first of `name 2`, `name 3` and so on for which `isTaken` is false. */
export function findUnusedName(name: string, isTaken: (candidate: string) => boolean): string {
  let candidate = name;
  for (let number = 2; isTaken(candidate); number++) candidate = `${name} ${number}`;
  return candidate;
}

/** Numbers the repeated entries of `names`, and keeps the first of each as it is. */
export function makeNamesUnique(names: readonly string[]): string[] {
  const usedNames = new Set<string>();
  return names.map((name) => {
    const uniqueName = findUnusedName(name, (candidate) => usedNames.has(candidate));
    usedNames.add(uniqueName);
    return uniqueName;
  });
}
