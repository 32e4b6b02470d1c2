import type { ChangeSet } from '../project/changeSet';
import { getChangedRecord } from '../project/changeSet';
import { deriveId } from '../project/primitives';
import type { ProjectHistory } from '../project/ProjectHistory';
import type { Edit } from '../project/ProjectReader';
import type { ProjectStore } from '../project/ProjectStore';
import type { FileUpdate, TextEdit } from './codeEditorProtocol';

function normalizeLineEndings(source: string): string {
  return source.replace(/\r\n?/g, '\n');
}

/** The offsets of `changes` count a line ending as one character. A CRLF file stays a CRLF file. */
function applyTextChanges(source: string, changes: TextEdit['changes']): string {
  const text = normalizeLineEndings(source);
  let result = '';
  let offset = 0;
  for (const { from, to, insert } of changes) {
    result += text.slice(offset, from) + insert;
    offset = to;
  }
  result += text.slice(offset);
  return source.includes('\r\n') ? result.replaceAll('\n', '\r\n') : result;
}

/**
 * Keeps one load of the code-editor page in step with a project's scripts. The page's own edits are
 * never sent back, because that would interrupt keyboard composition.
 */
export class ScriptSynchronizer {
  private readonly revisionsByPath = new Map<string, number>();
  private lastRevision = 0;
  private isApplyingPageEdit = false;
  private storeRevisionAfterPageEdit = -1;

  constructor(
    private readonly session: { store: ProjectStore; history: ProjectHistory },
    private readonly sendUpdates: (updates: FileUpdate[]) => void,
  ) {}

  /** Sends every script, and then each that changes. Returns the function that stops it. */
  start(): () => void {
    const { store } = this.session;
    this.sendFiles(store.listRecords('script').map(({ path }) => path));
    return store.subscribe(this.sendChangedFiles);
  }

  /** Ignores an edit that crossed an update in transit, since that update replaces the page's text. */
  applyPageEdit({ path, revision, changes, continuesEntry }: TextEdit): void {
    const { store, history } = this.session;
    const script = store.findRecord('script', deriveId(path));
    if (!script || revision !== this.revisionsByPath.get(path)) return;
    const edit: Edit = (transaction) =>
      transaction.putRecord({ ...script, source: applyTextChanges(script.source, changes) });
    this.isApplyingPageEdit = true;
    try {
      if (continuesEntry && store.revision === this.storeRevisionAfterPageEdit)
        history.amendLastEdit(edit);
      else history.applyEdit(edit);
    } finally {
      this.isApplyingPageEdit = false;
    }
    this.storeRevisionAfterPageEdit = store.revision;
  }

  private sendChangedFiles = (changes: ChangeSet): void => {
    if (this.isApplyingPageEdit) return;
    const paths = changes
      .map(getChangedRecord)
      .flatMap((record) => (record.recordType === 'script' ? record.path : []));
    if (paths.length > 0) this.sendFiles(paths);
  };

  private sendFiles(paths: readonly string[]): void {
    const revision = ++this.lastRevision;
    for (const path of paths) this.revisionsByPath.set(path, revision);
    this.sendUpdates(
      paths.map((path) => {
        const script = this.session.store.findRecord('script', deriveId(path));
        return { path, revision, source: script ? normalizeLineEndings(script.source) : null };
      }),
    );
  }
}
