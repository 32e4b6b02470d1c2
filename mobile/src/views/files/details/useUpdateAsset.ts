import type { AssetRecord } from '@glowsmith/engine/project/records/asset';

import { useApplyEdit } from '~/hooks/useApplyEdit';

/** Returns a function that merges changes into the current record of `asset`, as one edit. */
export function useUpdateAsset<Asset extends AssetRecord>({
  id,
}: Asset): (changes: Partial<Asset>) => void {
  const applyEdit = useApplyEdit();
  return (changes) =>
    applyEdit((transaction) =>
      transaction.putRecord({ ...transaction.getRecord('asset', id), ...changes } as AssetRecord),
    );
}
