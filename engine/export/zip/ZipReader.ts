import { AppError } from '../../errors/AppError';
import type { FileSystem } from '../../files/FileSystem';
import { createDataView } from '../binary/ByteWriter';
import type { ExportWorker } from '../ExportWorker';
import { decodeEntryName } from './decodeEntryName';
import {
  CENTRAL_HEADER_BYTES,
  CENTRAL_HEADER_SIGNATURE,
  END_RECORD_BYTES,
  END_RECORD_SIGNATURE,
  LOCAL_HEADER_BYTES,
  LOCAL_HEADER_SIGNATURE,
  METHOD_DEFLATED,
  METHOD_STORED,
} from './zipFormat';

const MAX_COMMENT_BYTES = 0xffff;
const MAX_CENTRAL_DIRECTORY_BYTES = 16 * 1024 * 1024;
const ENCRYPTED_FLAG = 1;

export interface ZipEntry {
  /** As the archive states it, so not yet safe to join to a directory. */
  path: string;
  sizeBytes: number;
  compressedSizeBytes: number;
  method: number;
  crc32: number;
  isEncrypted: boolean;
  headerOffset: number;
}

/** Reads an archive from a file one entry at a time. */
export class ZipReader {
  constructor(
    private readonly fileSystem: Pick<FileSystem, 'getStatus' | 'readByteRange'>,
    private readonly worker: Pick<ExportWorker, 'computeCrc32' | 'inflateEntry'>,
    private readonly archivePath: string,
  ) {}

  /** Lists the files, without directories. Reads only the end of the archive. */
  async listEntries(): Promise<ZipEntry[]> {
    const endRecord = await this.readEndRecord();
    const entryCount = endRecord.getUint16(10, true);
    const directoryByteCount = endRecord.getUint32(12, true);
    if (directoryByteCount > MAX_CENTRAL_DIRECTORY_BYTES)
      throw new AppError('export.zipUnsupported');
    const directory = await this.readExactRange(endRecord.getUint32(16, true), directoryByteCount);
    return parseCentralDirectory(directory, entryCount).filter(
      ({ path }) => path !== '' && !path.endsWith('/'),
    );
  }

  /** Rejects with `export.zipDamaged` if the content differs from its stated size or checksum. */
  async readEntry(entry: ZipEntry): Promise<Uint8Array> {
    if (entry.isEncrypted || ![METHOD_STORED, METHOD_DEFLATED].includes(entry.method)) {
      throw new AppError('export.zipUnsupported');
    }
    const header = createDataView(
      await this.readExactRange(entry.headerOffset, LOCAL_HEADER_BYTES),
    );
    if (header.getUint32(0, true) !== LOCAL_HEADER_SIGNATURE)
      throw new AppError('export.zipDamaged');
    const dataOffset =
      entry.headerOffset +
      LOCAL_HEADER_BYTES +
      header.getUint16(26, true) +
      header.getUint16(28, true);
    const data = await this.readExactRange(dataOffset, entry.compressedSizeBytes);
    const { bytes, crc32 } =
      entry.method === METHOD_STORED
        ? { bytes: data, crc32: await this.worker.computeCrc32(data) }
        : await this.worker.inflateEntry(data, entry.sizeBytes);
    if (crc32 !== entry.crc32 || bytes.length !== entry.sizeBytes)
      throw new AppError('export.zipDamaged');
    return bytes;
  }

  private async readEndRecord(): Promise<DataView> {
    const sizeBytes = (await this.fileSystem.getStatus(this.archivePath))?.sizeBytes ?? 0;
    const tailByteCount = Math.min(sizeBytes, END_RECORD_BYTES + MAX_COMMENT_BYTES);
    const tail = await this.readExactRange(sizeBytes - tailByteCount, tailByteCount);
    const view = createDataView(tail);
    for (let offset = tail.length - END_RECORD_BYTES; offset >= 0; offset--) {
      if (view.getUint32(offset, true) === END_RECORD_SIGNATURE)
        return createDataView(tail.subarray(offset));
    }
    throw new AppError('export.zipDamaged');
  }

  private async readExactRange(offset: number, byteCount: number): Promise<Uint8Array> {
    if (byteCount === 0) return new Uint8Array();
    const bytes = await this.fileSystem.readByteRange(this.archivePath, offset, byteCount);
    if (bytes.length !== byteCount) throw new AppError('export.zipDamaged');
    return bytes;
  }
}

function parseCentralDirectory(directory: Uint8Array, entryCount: number): ZipEntry[] {
  const view = createDataView(directory);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    const nameOffset = offset + CENTRAL_HEADER_BYTES;
    if (
      nameOffset > directory.length ||
      view.getUint32(offset, true) !== CENTRAL_HEADER_SIGNATURE
    ) {
      throw new AppError('export.zipDamaged');
    }
    const nameEnd = nameOffset + view.getUint16(offset + 28, true);
    entries.push({
      path: decodeEntryName(directory.subarray(nameOffset, nameEnd)),
      isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
      method: view.getUint16(offset + 10, true),
      crc32: view.getUint32(offset + 16, true),
      compressedSizeBytes: view.getUint32(offset + 20, true),
      sizeBytes: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    // The extra field and the comment follow the name.
    offset = nameEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}
