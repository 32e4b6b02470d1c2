import isEqual from 'fast-deep-equal';

import {
  enterKey,
  enterRecord,
  fillEmptyValues,
  indexRecords,
  isComposite,
  listKeys,
  type OptionalValue,
  ROOT_LOCATION,
  type ValueDifference,
  type ValueLocation,
} from './recordStructure';

/** Lists the records that were added or removed, and the properties that changed. */
export function listValueDifferences(
  storedBefore: OptionalValue,
  storedAfter: OptionalValue,
  location: ValueLocation = ROOT_LOCATION,
): ValueDifference[] {
  const [before, after] = fillEmptyValues([storedBefore, storedAfter], location);
  if (isEqual(before, after)) return [];
  if (isComposite(before) && isComposite(after)) {
    return listKeys(before, after).flatMap((key) =>
      listValueDifferences(before[key], after[key], enterKey(location, key)),
    );
  }
  const recordsBefore = indexRecords(before);
  const recordsAfter = indexRecords(after);
  if (!recordsBefore || !recordsAfter) return [{ location, first: before, second: after }];

  const differences = [...new Map([...recordsBefore, ...recordsAfter])].flatMap(([id, record]) =>
    listValueDifferences(
      recordsBefore.get(id),
      recordsAfter.get(id),
      enterRecord(location, record),
    ),
  );
  // With equal records, only their order can have changed.
  return differences.length > 0 ? differences : [{ location, first: before, second: after }];
}
