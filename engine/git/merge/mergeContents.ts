import { strToU8 } from 'fflate';

import { formatJson } from '../../project/format/formatJson';
import { decodeText, parseRecordFile } from '../fileContent';
import { deflateBlob, inflateBlob } from '../pack/blobs';
import type { LooseObject } from '../repository/looseObjects';
import {
  type ConflictDetail,
  getResolvedSide,
  mapVersions,
  type Resolution,
  type Versions,
} from './conflicts';
import { mergeRecords } from './mergeRecords';
import { mergeText } from './mergeText';

export interface ContentMergeRequest {
  path: string;
  /** The base is null if both sides added the file. */
  blobs: Versions<LooseObject | null>;
  resolution?: Resolution | null;
}

export interface ContentMerge {
  blob: LooseObject;
  conflict?: ConflictDetail;
}

/** Merges a file by record or by line. Returns null if a version is binary. */
export function mergeContents({
  path,
  blobs,
  resolution,
}: ContentMergeRequest): ContentMerge | null {
  const { base, mine, theirs } = mapVersions(blobs, (blob) =>
    blob ? decodeText(inflateBlob(blob)) : '',
  );
  if (base === null || mine === null || theirs === null) return null;

  const side = getResolvedSide(resolution);
  const records = mapVersions(
    { base, mine, theirs },
    (text) => parseRecordFile(path, text) ?? undefined,
  );
  if (records.mine && records.theirs) {
    const { value, conflicts } = mergeRecords(records, side);
    return {
      blob: deflateBlob(strToU8(formatJson(value as object))),
      conflict: conflicts.length > 0 ? { type: 'records', differences: conflicts } : undefined,
    };
  }

  const { textBySide, markedText, hunks } = mergeText({ base, mine, theirs });
  const text = resolution && 'text' in resolution ? resolution.text : textBySide[side];
  return {
    blob: deflateBlob(strToU8(text)),
    conflict: hunks.length > 0 ? { type: 'text', markedText, hunks } : undefined,
  };
}
