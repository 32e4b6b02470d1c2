import type { UseQueryResult } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';

const idByBytes = new WeakMap<Uint8Array, number>();
let nextId = 0;

function getBytesId(bytes: Uint8Array): number {
  const id = idByBytes.get(bytes) ?? nextId++;
  idByBytes.set(bytes, id);
  return id;
}

/** Runs `readBytes` once for each array, by identity, and drops the result with the component. */
export function useBytesQuery<Result>(
  name: string,
  bytes: Uint8Array,
  readBytes: (signal: AbortSignal) => Promise<Result>,
): UseQueryResult<Result> {
  return useQuery({
    queryKey: [name, getBytesId(bytes)],
    queryFn: ({ signal }) => readBytes(signal),
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
}
