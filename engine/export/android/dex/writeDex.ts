import { sha1 } from '@noble/hashes/legacy.js';
import { strToU8 } from 'fflate';

import { ByteWriter, joinBytes } from '../../binary/ByteWriter';
import { computeAdler32 } from '../../binary/checksums';
import { CONSTRUCTOR_NAME, type DexClass, type DexMethod } from './dexModel';
import { DexTables, getShortDescriptor } from './DexTables';
import { encodeCodeItem } from './encodeCodeItem';

// The Dalvik Executable format, version 035: a header, six identifier tables, then the data.

const MAGIC = 'dex\n035\0';
const HEADER_BYTES = 0x70;
const ENDIAN_TAG = 0x12345678;
const NO_INDEX = 0xffffffff;
const ACCESS_FLAGS = { public: 0x1, private: 0x2, constructor: 0x10000 };
const SECTION_TYPES = {
  header: 0,
  mapList: 0x1000,
  typeList: 0x1001,
  classData: 0x2000,
  code: 0x2001,
  stringData: 0x2002,
};
/** Item sizes of the string, type, prototype, field, method and class tables: section types 1 to 6. */
const TABLE_ITEM_BYTES = [4, 4, 12, 8, 8, 32];

interface Section {
  type: number;
  itemCount: number;
  offset: number;
}

/** Lays sections out one after another, and records them for the file's map. */
class SectionWriter {
  readonly writer = new ByteWriter();
  readonly sections: Section[] = [];

  constructor(readonly startOffset: number) {}

  /** Returns the file offset of each item. */
  addSection(type: number, items: Uint8Array[], alignment = 1): number[] {
    const offsets = items.map((item) => {
      const offset = this.startOffset + this.writer.alignTo(alignment).length;
      this.writer.writeBytes(item);
      return offset;
    });
    this.sections.push({ type, itemCount: items.length, offset: offsets[0] });
    return offsets;
  }
}

/** Returns `classes.dex`. No class may extend a later one, and at least one has a field. */
export function writeDex(classes: DexClass[]): Uint8Array {
  const tables = new DexTables(classes);
  const { strings, types, prototypes, fields, methods } = tables;
  const itemCounts = [
    strings.items,
    types.items,
    prototypes.items,
    fields.items,
    methods.items,
    classes,
  ].map((items) => items.length);
  const data = new SectionWriter(
    itemCounts.reduce(
      (offset, count, index) => offset + count * TABLE_ITEM_BYTES[index],
      HEADER_BYTES,
    ),
  );

  const definedMethods = classes.flatMap((dexClass) => dexClass.methods);
  const codeOffsets = data.addSection(
    SECTION_TYPES.code,
    definedMethods.map((method) => encodeCodeItem(method, tables)),
    4,
  );
  const getCodeOffset = (method: DexMethod) => codeOffsets[definedMethods.indexOf(method)];
  const typeLists = [
    ...prototypes.items.map((method) => method.parameterTypes),
    ...classes.map((dexClass) => dexClass.interfaceTypes),
  ].filter((typeList) => typeList.length > 0);
  const typeListOffsets = data.addSection(
    SECTION_TYPES.typeList,
    typeLists.map((typeList) => encodeTypeList(typeList, tables)),
    4,
  );
  const getTypeListOffset = (typeList: string[]) =>
    typeList.length > 0 ? typeListOffsets[typeLists.indexOf(typeList)] : 0;
  const stringOffsets = data.addSection(SECTION_TYPES.stringData, strings.items.map(encodeString));
  const classDataOffsets = data.addSection(
    SECTION_TYPES.classData,
    classes.map((dexClass) => encodeClassData(dexClass, tables, getCodeOffset)),
  );

  const identifiers = new SectionWriter(HEADER_BYTES);
  const tableItems = [
    stringOffsets.map((offset) => new ByteWriter().writeUint32(offset)),
    types.items.map((type) => new ByteWriter().writeUint32(strings.getIndex(type))),
    prototypes.items.map((method) =>
      new ByteWriter().writeUint32(
        strings.getIndex(getShortDescriptor(method)),
        types.getIndex(method.returnType),
        getTypeListOffset(method.parameterTypes),
      ),
    ),
    fields.items.map((field) =>
      new ByteWriter()
        .writeUint16(types.getIndex(field.classType), types.getIndex(field.type))
        .writeUint32(strings.getIndex(field.name)),
    ),
    methods.items.map((method) =>
      new ByteWriter()
        .writeUint16(types.getIndex(method.classType), prototypes.getIndex(method))
        .writeUint32(strings.getIndex(method.name)),
    ),
    classes.map((dexClass, index) =>
      new ByteWriter()
        .writeUint32(
          types.getIndex(dexClass.type),
          ACCESS_FLAGS.public,
          types.getIndex(dexClass.superType),
        )
        .writeUint32(getTypeListOffset(dexClass.interfaceTypes))
        .writeUint32(NO_INDEX, 0) // No source file or annotations
        .writeUint32(classDataOffsets[index], 0),
    ),
  ];
  tableItems.forEach((items, index) =>
    identifiers.addSection(
      index + 1,
      items.map((item) => item.toBytes()),
    ),
  );
  return assembleFile(identifiers, data);
}

/** Appends the map, and prepends the header with its digest and checksum. */
function assembleFile(identifiers: SectionWriter, data: SectionWriter): Uint8Array {
  const mapOffset = data.startOffset + data.writer.alignTo(4).length;
  const sections = [
    { type: SECTION_TYPES.header, itemCount: 1, offset: 0 },
    ...identifiers.sections,
    ...data.sections,
    { type: SECTION_TYPES.mapList, itemCount: 1, offset: mapOffset },
  ];
  data.writer.writeUint32(
    sections.length,
    ...sections.flatMap(({ type, itemCount, offset }) => [type, itemCount, offset]),
  );

  const digestedBytes = new ByteWriter()
    .writeUint32(data.startOffset + data.writer.length, HEADER_BYTES, ENDIAN_TAG)
    .writeUint32(0, 0, mapOffset) // No link section
    .writeUint32(...identifiers.sections.flatMap(({ itemCount, offset }) => [itemCount, offset]))
    .writeUint32(data.writer.length, data.startOffset)
    .writeBytes(identifiers.writer.toBytes(), data.writer.toBytes())
    .toBytes();
  const checksummedBytes = joinBytes(sha1(digestedBytes), digestedBytes);
  return new ByteWriter()
    .writeBytes(strToU8(MAGIC))
    .writeUint32(computeAdler32(checksummedBytes))
    .writeBytes(checksummedBytes)
    .toBytes();
}

function encodeString(text: string): Uint8Array {
  return new ByteWriter()
    .writeVarint(text.length)
    .writeBytes(strToU8(text))
    .writeUint8(0)
    .toBytes();
}

function encodeTypeList(types: string[], tables: DexTables): Uint8Array {
  return new ByteWriter()
    .writeUint32(types.length)
    .writeUint16(...types.map((type) => tables.types.getIndex(type)))
    .toBytes();
}

function encodeClassData(
  dexClass: DexClass,
  tables: DexTables,
  getCodeOffset: (method: DexMethod) => number,
): Uint8Array {
  const isConstructor = (method: DexMethod) => method.reference.name === CONSTRUCTOR_NAME;
  const describeMethod = (method: DexMethod) => [
    tables.methods.getIndex(method.reference),
    ACCESS_FLAGS.public | (isConstructor(method) ? ACCESS_FLAGS.constructor : 0),
    getCodeOffset(method),
  ];
  // Static fields, instance fields, direct methods and virtual methods. A member starts with its index.
  const memberLists = [
    [],
    dexClass.fields.map((field) => [tables.fields.getIndex(field), ACCESS_FLAGS.private]),
    dexClass.methods.filter(isConstructor).map(describeMethod),
    dexClass.methods.filter((method) => !isConstructor(method)).map(describeMethod),
  ];

  const writer = new ByteWriter().writeVarint(...memberLists.map((members) => members.length));
  for (const members of memberLists) {
    let previousIndex = 0;
    for (const [index, ...attributes] of members.sort((first, second) => first[0] - second[0])) {
      writer.writeVarint(index - previousIndex, ...attributes);
      previousIndex = index;
    }
  }
  return writer.toBytes();
}
