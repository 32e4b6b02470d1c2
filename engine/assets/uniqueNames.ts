/** Returns `name`, or the first of `name 2`, `name 3` and so on for which `isTaken` is false. */
export function findUnusedName(name: string, isTaken: (candidate: string) => boolean): string {
  let candidate = name;
  for (let number = 2; isTaken(candidate); number++) candidate = `${name} ${number}`;
  return candidate;
}

/** Numbers the repeated entries of `names`, and keeps the first of each as it is. */
export function makeNamesUnique(names: readonly string[]): string[] {
  const usedNames = new Set<string>();
  // Counting from 2 for each repetition would take quadratic time.
  const nextNumberByName = new Map<string, number>();
  return names.map((name) => {
    let uniqueName = name;
    let number = nextNumberByName.get(name) ?? 2;
    while (usedNames.has(uniqueName)) uniqueName = `${name} ${number++}`;
    nextNumberByName.set(name, number);
    usedNames.add(uniqueName);
    return uniqueName;
  });
}
