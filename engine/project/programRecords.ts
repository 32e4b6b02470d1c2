import type { Steps } from '../tasks/steps';
import type { ProjectReader } from './ProjectReader';
import type { AnyRecord } from './records/recordTypes';

const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

interface EncodedRecord {
  text: string;
  /** Every id in `text`, if the record holds blocks. */
  mentionedIds: readonly string[];
}

const encodedRecords = new WeakMap<AnyRecord, EncodedRecord>();

function encodeRecord(record: AnyRecord): EncodedRecord {
  let encodedRecord = encodedRecords.get(record);
  if (!encodedRecord) {
    const text = JSON.stringify(record);
    const hasBlocks = record.recordType === 'eventBlock' || record.recordType === 'customBlock';
    encodedRecord = { text, mentionedIds: (hasBlocks && text.match(ID_PATTERN)) || [] };
    encodedRecords.set(record, encodedRecord);
  }
  return encodedRecord;
}

/**
 * Returns the JSON of the records that `compileProject` reads: the settings, the code, the blocks,
 * and whatever a block refers to. The text of an unchanged record is reused.
 */
export function* listProgramRecordTexts(project: ProjectReader): Steps<string[]> {
  const records = new Set<AnyRecord>([
    project.getProject(),
    ...project.listRecords('script'),
    ...project.listRecords('customBlock'),
    ...project.listRecords('eventBlock'),
  ]);
  const texts: string[] = [];
  // The iteration also visits the records that it adds.
  for (const record of records) {
    const { text, mentionedIds } = encodeRecord(record);
    texts.push(text);
    for (const id of mentionedIds) {
      const mentionedRecord = project.findAnyRecord(id);
      if (mentionedRecord) records.add(mentionedRecord);
    }
    yield;
  }
  return texts;
}
