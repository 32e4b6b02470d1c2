import type { Repository } from '../repository/Repository';

/** Adds the ids of a tree and of everything in it to `oids`. A submodule's commit is not in this repository. */
async function addTreeObjects(
  repository: Repository,
  treeOid: string,
  oids: Set<string>,
): Promise<void> {
  if (oids.has(treeOid)) return;
  oids.add(treeOid);
  for (const { type, oid } of await repository.readTreeEntries(treeOid)) {
    if (type === 'tree') await addTreeObjects(repository, oid, oids);
    else if (type === 'blob') oids.add(oid);
  }
}

/**
 * Lists the objects that a remote whose refs point to `remoteOids` needs for the commit `headOid`.
 * It may also list some that the remote has.
 */
export async function listMissingObjects(
  repository: Repository,
  headOid: string,
  remoteOids: readonly string[],
): Promise<string[]> {
  const remoteCommitOids = new Set<string>();
  for (const remoteOid of remoteOids) {
    if (remoteCommitOids.has(remoteOid)) continue;
    for (const { oid } of await repository.listCommits(remoteOid)) remoteCommitOids.add(oid);
  }

  const knownOids = new Set<string>();
  const neededOids = new Set<string>();
  const visitedOids = new Set([headOid]);
  for (const oid of visitedOids) {
    const [entry] = await repository.listCommits(oid, 1);
    // A shallow clone lacks the parents of its oldest commits.
    if (!entry) continue;
    const isKnown = remoteCommitOids.has(oid);
    await addTreeObjects(repository, entry.commit.tree, isKnown ? knownOids : neededOids);
    if (isKnown) continue;
    neededOids.add(oid);
    for (const parentOid of entry.commit.parent) visitedOids.add(parentOid);
  }
  return [...neededOids].filter((oid) => !knownOids.has(oid));
}
