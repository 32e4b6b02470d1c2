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
} from '../diff/recordStructure';
import type { JsonObject } from '../fileContent';
import { findUncontestedSide, mapVersions, type Side, type Versions } from './conflicts';

/** Lists of strings whose order has no meaning. */
const SET_KEYS = ['tags', 'assetDirectories'];
/** The lists that a record file keeps sorted by id. */
const SORTED_LIST_KEYS = ['elements', 'joints', 'variables', 'events', 'uiThemes'];

export interface RecordMerge {
  value: OptionalValue;
  /** Each has my value first and theirs second. */
  conflicts: ValueDifference[];
}

/** Merges JSON by record id and by property. Where both sides changed one value, `preferredSide` wins. */
export function mergeRecords(
  rootVersions: Versions<OptionalValue>,
  preferredSide: Side,
): RecordMerge {
  const conflicts: ValueDifference[] = [];

  function mergeValue(versions: Versions<OptionalValue>, location: ValueLocation): OptionalValue {
    const side = findUncontestedSide(versions, isEqual);
    if (side) return versions[side];
    const [base, mine, theirs] = fillEmptyValues(
      [versions.base, versions.mine, versions.theirs],
      location,
    );
    if (isComposite(mine) && isComposite(theirs)) {
      const baseObject = isComposite(base) ? base : {};
      // Blocks that replaced each other in one slot share no properties.
      if (mine.id === theirs.id) return mergeObject({ base: baseObject, mine, theirs }, location);
    }
    const key = location.keys[location.keys.length - 1];
    const lists = mapVersions({ base: base ?? [], mine, theirs }, indexRecords);
    if (lists.base && lists.mine && lists.theirs) {
      return mergeList(
        { base: lists.base, mine: lists.mine, theirs: lists.theirs },
        location,
        SORTED_LIST_KEYS.includes(key),
      );
    }
    if (SET_KEYS.includes(key))
      return mergeSet(mapVersions(versions, (value) => (value ?? []) as string[]));
    conflicts.push({ location, first: versions.mine, second: versions.theirs });
    return versions[preferredSide];
  }

  function mergeObject(objects: Versions<JsonObject>, location: ValueLocation): JsonObject {
    const entries = listKeys(objects.mine, objects.theirs).map((key) => [
      key,
      mergeValue(
        mapVersions(objects, (object) => object[key]),
        enterKey(location, key),
      ),
    ]);
    return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
  }

  function mergeList(
    lists: Versions<Map<string, JsonObject>>,
    location: ValueLocation,
    isSorted: boolean,
  ): JsonObject[] {
    const idLists = mapVersions(lists, (list) => [...list.keys()]);
    const ids = isSorted
      ? [...new Set([...idLists.mine, ...idLists.theirs])].sort()
      : mergeOrder(idLists);
    return ids.flatMap((id) => {
      const records = mapVersions(lists, (list) => list.get(id));
      const record = mergeValue(
        records,
        enterRecord(location, records.mine ?? records.theirs ?? {}),
      );
      return record ? [record as JsonObject] : [];
    });
  }

  return { value: mergeValue(rootVersions, ROOT_LOCATION), conflicts };
}

/** Returns the ids of both sides in the order of the side that reordered, each new id after its predecessor. */
function mergeOrder({ base, mine, theirs }: Versions<string[]>): string[] {
  const hasMineReordered = !isEqual(
    mine.filter((id) => base.includes(id)),
    base.filter((id) => mine.includes(id)),
  );
  const [ids, otherIds] = hasMineReordered ? [[...mine], theirs] : [[...theirs], mine];
  otherIds.forEach((id, index) => {
    if (!ids.includes(id)) ids.splice(ids.indexOf(otherIds[index - 1]) + 1, 0, id);
  });
  return ids;
}

function mergeSet({ base, mine, theirs }: Versions<string[]>): string[] {
  return [...new Set([...mine, ...theirs])].filter(
    (item) => !base.includes(item) || (mine.includes(item) && theirs.includes(item)),
  );
}
