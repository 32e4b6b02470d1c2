// Constants of PKWARE's APPNOTE.TXT. ZIP64 is neither written nor read.
export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
export const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
export const END_RECORD_SIGNATURE = 0x06054b50;

export const LOCAL_HEADER_BYTES = 30;
export const CENTRAL_HEADER_BYTES = 46;
export const END_RECORD_BYTES = 22;

export const METHOD_STORED = 0;
export const METHOD_DEFLATED = 8;

export const MAX_ENTRY_COUNT = 0xfffe;
export const MAX_ARCHIVE_BYTES = 2 ** 31 - 1;
