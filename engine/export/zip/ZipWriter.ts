import { strToU8 } from 'fflate';

import { AppError } from '../../errors/AppError';
import type { FileSystem } from '../../files/FileSystem';
import { getExtension } from '../../files/paths';
import type { ArchiveFile } from '../ArchiveFile';
import { ByteWriter, countPaddingBytes, joinBytes } from '../binary/ByteWriter';
import type { ExportWorker } from '../ExportWorker';
import type { CodedEntry } from './entryCodec';
import {
  CENTRAL_HEADER_SIGNATURE,
  END_RECORD_SIGNATURE,
  LOCAL_HEADER_BYTES,
  LOCAL_HEADER_SIGNATURE,
  MAX_ARCHIVE_BYTES,
  MAX_ENTRY_COUNT,
  METHOD_DEFLATED,
  METHOD_STORED,
} from './zipFormat';

const ZIP_VERSION = 20;
const UNIX_HOST = 3 << 8;
const UTF8_NAME_FLAG = 1 << 11;
/** 1981-01-01 in MS-DOS form. A fixed date makes an export reproducible. */
const FIXED_DATE = (1 << 9) | (1 << 5) | 1;
/** Android maps stored entries into memory, and requires `resources.arsc` on this boundary. */
const STORED_ALIGNMENT = 4;
const ALIGNMENT_FIELD_ID = 0xd935;
const ALIGNMENT_FIELD_BYTES = 6;
/** Formats that are compressed already, and the resource table, which Android requires stored. */
const STORED_EXTENSIONS = ['png', 'jpg', 'jpeg', 'webp', 'ogg', 'mp3', 'mp4', 'zip', 'arsc'];

/** Appends entries to a file one at a time, so that memory holds one entry and not the archive. */
export class ZipWriter {
  private readonly centralDirectory = new ByteWriter();
  private entryCount = 0;
  /** The length of the entries written so far. */
  entriesByteCount = 0;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly worker: ExportWorker,
    private readonly archivePath: string,
  ) {}

  async addEntry(file: ArchiveFile): Promise<void> {
    const { path, isExecutable } = file;
    const isStored = STORED_EXTENSIONS.includes(getExtension(path));
    const { bytes, crc32, sizeBytes } = await this.encodeContent(file, isStored);
    const name = strToU8(path);
    const headerOffset = this.entriesByteCount;
    const sharedFields = new ByteWriter()
      .writeUint16(ZIP_VERSION, UTF8_NAME_FLAG, isStored ? METHOD_STORED : METHOD_DEFLATED)
      .writeUint16(0, FIXED_DATE)
      .writeUint32(crc32, bytes.length, sizeBytes)
      .writeUint16(name.length)
      .toBytes();
    const extraField = isStored
      ? createAlignmentField(headerOffset + LOCAL_HEADER_BYTES + name.length)
      : new Uint8Array();
    const localHeader = new ByteWriter()
      .writeUint32(LOCAL_HEADER_SIGNATURE)
      .writeBytes(sharedFields)
      .writeUint16(extraField.length)
      .writeBytes(name, extraField)
      .toBytes();

    this.entryCount += 1;
    this.entriesByteCount += localHeader.length + bytes.length;
    if (this.entryCount > MAX_ENTRY_COUNT || this.entriesByteCount > MAX_ARCHIVE_BYTES) {
      throw new AppError('export.archiveTooLarge');
    }
    await this.fileSystem.appendBytes(this.archivePath, localHeader);
    await this.fileSystem.appendBytes(this.archivePath, bytes);

    const fileMode = isExecutable ? 0o100755 : 0o100644;
    this.centralDirectory
      .writeUint32(CENTRAL_HEADER_SIGNATURE)
      .writeUint16(UNIX_HOST | ZIP_VERSION)
      .writeBytes(sharedFields)
      .writeUint16(0, 0, 0, 0) // Extra field length, comment length, disk, internal attributes
      .writeUint32(fileMode << 16, headerOffset)
      .writeBytes(name);
  }

  getCentralDirectory(): Uint8Array {
    return this.centralDirectory.toBytes();
  }

  createEndRecord(centralDirectoryOffset: number): Uint8Array {
    return new ByteWriter()
      .writeUint32(END_RECORD_SIGNATURE)
      .writeUint16(0, 0, this.entryCount, this.entryCount)
      .writeUint32(this.centralDirectory.length, centralDirectoryOffset)
      .writeUint16(0)
      .toBytes();
  }

  /** Ends the archive. An APK's `signingBlock` lies between the entries and the central directory. */
  async finish(signingBlock: Uint8Array = new Uint8Array()): Promise<void> {
    const endRecord = this.createEndRecord(this.entriesByteCount + signingBlock.length);
    await this.fileSystem.appendBytes(
      this.archivePath,
      joinBytes(signingBlock, this.getCentralDirectory(), endRecord),
    );
  }

  private async encodeContent(
    file: ArchiveFile,
    isStored: boolean,
  ): Promise<CodedEntry & { sizeBytes: number }> {
    if (!isStored && file.readDeflatedContent) return file.readDeflatedContent();
    const content = await file.readContent();
    const entry = isStored
      ? { bytes: content, crc32: await this.worker.computeCrc32(content) }
      : await this.worker.deflateEntry(content);
    return { ...entry, sizeBytes: content.length };
  }
}

function createAlignmentField(fieldOffset: number): Uint8Array {
  const paddingByteCount = countPaddingBytes(fieldOffset + ALIGNMENT_FIELD_BYTES, STORED_ALIGNMENT);
  return new ByteWriter()
    .writeUint16(ALIGNMENT_FIELD_ID, 2 + paddingByteCount, STORED_ALIGNMENT)
    .writeZeros(paddingByteCount)
    .toBytes();
}
