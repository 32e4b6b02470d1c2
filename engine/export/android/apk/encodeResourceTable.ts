import { ByteWriter } from '../../binary/ByteWriter';
import { type AndroidApp, getIconPath, ICON_RESOURCE } from '../AndroidApp';
import {
  encodeChunk,
  encodeStringPool,
  encodeTypedValue,
  toCodeUnits,
  VALUE_TYPES,
} from './resourceChunks';

const CHUNK_TYPES = { table: 0x0002, package: 0x0200, type: 0x0201, typeSpecification: 0x0202 };
const PACKAGE_HEADER_BYTES = 288;
const PACKAGE_NAME_UNITS = 128;
const CONFIGURATION_BYTES = 64;
const TYPE_HEADER_BYTES = 20 + CONFIGURATION_BYTES;
const ENTRY_HEADER_BYTES = 8;
const VARIES_BY_DENSITY = 0x0100;

/** Returns `resources.arsc`: one package with one type with one entry, the icon's path. */
export function encodeResourceTable(app: AndroidApp): Uint8Array {
  const typeNames = encodeStringPool([ICON_RESOURCE.typeName]);
  const entryNames = encodeStringPool([ICON_RESOURCE.name]);
  const packageHeader = new ByteWriter()
    .writeUint32(ICON_RESOURCE.packageId)
    .writeUint16(...toCodeUnits(app.applicationId.padEnd(PACKAGE_NAME_UNITS, '\0')))
    .writeUint32(PACKAGE_HEADER_BYTES, 0, PACKAGE_HEADER_BYTES + typeNames.length, 0, 0);
  const typeSpecification = encodeChunk(
    CHUNK_TYPES.typeSpecification,
    createTypeHeader(),
    new ByteWriter().writeUint32(VARIES_BY_DENSITY).toBytes(),
  );
  const packageChunk = encodeChunk(
    CHUNK_TYPES.package,
    packageHeader,
    typeNames,
    entryNames,
    typeSpecification,
    encodeIconType(),
  );
  const packageCount = new ByteWriter().writeUint32(1);
  return encodeChunk(
    CHUNK_TYPES.table,
    packageCount,
    encodeStringPool([getIconPath(app)]),
    packageChunk,
  );
}

/** The type's id, three reserved bytes, and its entry count. */
function createTypeHeader(): ByteWriter {
  return new ByteWriter().writeUint8(ICON_RESOURCE.typeId, 0, 0, 0).writeUint32(1);
}

function encodeIconType(): Uint8Array {
  const configuration = new ByteWriter()
    .writeUint32(CONFIGURATION_BYTES)
    .writeZeros(10) // Any carrier, locale, orientation and touchscreen
    .writeUint16(ICON_RESOURCE.density)
    .alignTo(CONFIGURATION_BYTES);
  const entryOffsets = new ByteWriter().writeUint32(0);
  const header = createTypeHeader()
    .writeUint32(TYPE_HEADER_BYTES + entryOffsets.length)
    .writeBytes(configuration.toBytes());
  // The entry's name and its value are each the first string of their pool.
  const entry = new ByteWriter()
    .writeUint16(ENTRY_HEADER_BYTES, 0)
    .writeUint32(0)
    .writeBytes(encodeTypedValue(VALUE_TYPES.string, 0));
  return encodeChunk(CHUNK_TYPES.type, header, entryOffsets.toBytes(), entry.toBytes());
}
