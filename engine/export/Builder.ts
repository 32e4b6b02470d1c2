import type { CancellationSignal } from '../errors/cancellation';
import type { Language } from '../i18n/messages';
import type { ProjectReader } from '../project/ProjectReader';
import type { ExportFormat } from './exportFormats';
import type { KeystoreCredentials } from './keystore/SigningKey';

export interface ExportProgress {
  step: 'checking' | 'compiling' | 'packing' | 'signing';
  /** Of the whole export, from 0 to 1. */
  fraction: number;
}

export interface ExportRequest {
  format: ExportFormat;
  reader: ProjectReader;
  /** The saved project. An Android export reads its settings from `export.json` there. */
  filesDirectory: string;
  /** Its directory must exist. An existing file is replaced only when the export succeeds. */
  outputPath: string;
  /** Required for an APK or an AAB. */
  signing?: { keystore: Uint8Array; credentials: KeystoreCredentials };
  /** For the text of a compile error. */
  language: Language;
  signal?: CancellationSignal;
  onProgress?(progress: ExportProgress): void;
}

export interface Builder {
  /** Writes the export. If it rejects, it leaves no file behind. */
  build(request: ExportRequest): Promise<void>;
}
