import type { Message } from '../i18n/messages';
import type { AnyRecord } from '../project/records/recordTypes';
import type { PlayerFailureCode } from './playerProtocol';

/** What an exported game's scripts put in `window.glowsmithGame` before the player runs. */
export interface StandaloneGame {
  records: AnyRecord[];
  code: string;
  /** Base64, by content hash. */
  files: Record<string, string>;
  failureMessages: Record<PlayerFailureCode, Message>;
}
