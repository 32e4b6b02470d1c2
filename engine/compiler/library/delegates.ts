/** A closure. One that was bound or combined remembers its parts, so that it can be compared. */
interface Delegate {
  (...values: unknown[]): unknown;
  method?: Delegate;
  receiver?: unknown;
  invocations?: Delegate[];
}

/** `method` takes the receiver as its first parameter. */
export function bindMethod(method: Delegate, receiver: unknown): Delegate {
  return Object.assign(method.bind(null, receiver), { method, receiver });
}

export function listInvocations(delegate: Delegate | null): Delegate[] {
  return delegate === null ? [] : [...(delegate.invocations ?? [delegate])];
}

function isSameInvocation(first: Delegate, second: Delegate): boolean {
  return (
    first === second ||
    (first.method !== undefined &&
      first.method === second.method &&
      first.receiver === second.receiver)
  );
}

function createMulticast(invocations: Delegate[]): Delegate | null {
  if (invocations.length <= 1) return invocations[0] ?? null;
  const invokeAll = (...values: unknown[]) =>
    invocations.reduce<unknown>((_previous, invoke) => invoke(...values), null);
  return Object.assign(invokeAll, { invocations });
}

export function combineDelegates(first: Delegate | null, second: Delegate | null): Delegate | null {
  return createMulticast([...listInvocations(first), ...listInvocations(second)]);
}

/** Removes the last occurrence of the invocations of `removed`. */
export function removeDelegate(source: Delegate | null, removed: Delegate | null): Delegate | null {
  const invocations = listInvocations(source);
  const run = listInvocations(removed);
  for (let start = invocations.length - run.length; start >= 0; start--) {
    if (
      !run.every((invocation, offset) => isSameInvocation(invocations[start + offset], invocation))
    )
      continue;
    invocations.splice(start, run.length);
    return createMulticast(invocations);
  }
  return source;
}

export function areDelegatesEqual(first: Delegate | null, second: Delegate | null): boolean {
  const [firstList, secondList] = [listInvocations(first), listInvocations(second)];
  return (
    firstList.length === secondList.length &&
    firstList.every((invocation, index) => isSameInvocation(invocation, secondList[index]))
  );
}
