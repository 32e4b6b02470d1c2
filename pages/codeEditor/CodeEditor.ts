import type { Extension, StateEffect } from '@codemirror/state';
import { Compartment, EditorState, Transaction } from '@codemirror/state';
import type { ViewUpdate } from '@codemirror/view';
import { EditorView } from '@codemirror/view';
import type {
  EditorAppearance,
  FileUpdate,
  LinePosition,
  TextEdit,
} from '@glowsmith/engine/codeEditor/codeEditorProtocol';
import type { SharedSignature } from '@glowsmith/engine/compiler/languageFrontEnd';
import type { Language } from '@glowsmith/engine/i18n/messages';
import type { ScriptLanguage } from '@glowsmith/engine/project/primitives';
import { findScriptLanguage } from '@glowsmith/engine/project/records/textFiles';

import type { SendEvent } from './createExtensions';
import { createAppearanceExtension, createEditingExtensions } from './createExtensions';
import { refreshDiagnostics } from './extensions/diagnostics';
import { createSyntaxSupport } from './extensions/syntax';
import { findTextChange } from './findTextChange';
import type { QueryService } from './service/QueryService';
import { queryWorker } from './service/queryWorker';
import { UndoGrouper } from './UndoGrouper';

interface ScriptFile {
  path: string;
  language: ScriptLanguage;
  source: string;
  revision: number;
  scrollSnapshot?: StateEffect<unknown>;
}

/** Shows one of the project's scripts, and reports each edit of it to the app at once. */
export class CodeEditor {
  readonly view = new EditorView({ parent: document.body });
  private readonly filesByPath = new Map<string, ScriptFile>();
  private readonly undoGrouper = new UndoGrouper();
  private readonly appearanceCompartment = new Compartment();
  private appearanceExtension: Extension = [];
  private customBlocks: SharedSignature[] = [];
  private language: Language = 'en';
  private shownFile: ScriptFile | undefined;

  constructor(private readonly sendEvent: SendEvent) {}

  queryService: QueryService = (name, offset) => {
    if (!this.shownFile) throw new Error(`No file is shown for query: ${name}`);
    const { path, language: scriptLanguage } = this.shownFile;
    const files = [...this.filesByPath.values()]
      .filter(({ language }) => language === scriptLanguage)
      .map((file) => ({ path: file.path, source: file.source }))
      .sort((first, second) => (first.path < second.path ? -1 : 1));
    const { customBlocks, language } = this;
    return queryWorker(name, {
      scriptLanguage,
      files,
      customBlocks,
      language,
      position: { path, offset },
    });
  };

  setAppearance(appearance: EditorAppearance): void {
    this.language = appearance.language;
    this.appearanceExtension = createAppearanceExtension(appearance);
    document.documentElement.lang = appearance.language;
    this.view.dispatch({
      effects: [
        this.appearanceCompartment.reconfigure(this.appearanceExtension),
        refreshDiagnostics.of(null),
      ],
    });
    this.view.requestMeasure();
  }

  setCustomBlocks(customBlocks: SharedSignature[]): void {
    this.customBlocks = customBlocks;
    this.view.dispatch({ effects: refreshDiagnostics.of(null) });
  }

  updateFiles(updates: readonly FileUpdate[]): void {
    for (const { path, source, revision } of updates) {
      const language = findScriptLanguage(path);
      if (source === null || !language) {
        this.filesByPath.delete(path);
        continue;
      }
      const file = { path, language, source, revision };
      this.filesByPath.set(path, file);
      if (path !== this.shownFile?.path) continue;
      this.replaceText(source);
      this.shownFile = file;
    }
    this.view.dispatch({ effects: refreshDiagnostics.of(null) });
  }

  showFile(path: string, cursorOffset: number): void {
    const file = this.filesByPath.get(path);
    if (!file || file === this.shownFile) return;
    if (this.shownFile) this.shownFile.scrollSnapshot = this.view.scrollSnapshot();
    this.shownFile = file;
    this.undoGrouper.endEntry();
    const anchor = Math.min(cursorOffset, file.source.length);
    const extensions = [
      EditorView.updateListener.of(this.reportUpdate),
      createSyntaxSupport(file.language, file.source),
      createEditingExtensions(this.queryService, this.sendEvent),
      this.appearanceCompartment.of(this.appearanceExtension),
    ];
    this.view.setState(EditorState.create({ doc: file.source, selection: { anchor }, extensions }));
    this.view.dispatch({
      effects: file.scrollSnapshot ?? EditorView.scrollIntoView(anchor, { y: 'center' }),
    });
  }

  /** A position past the end of the line or file is moved to that end. */
  revealPosition({ line, column }: LinePosition): void {
    const { doc } = this.view.state;
    const { from, to } = doc.line(Math.max(1, Math.min(line, doc.lines)));
    const anchor = Math.min(from + Math.max(0, column - 1), to);
    this.view.dispatch({
      selection: { anchor },
      effects: EditorView.scrollIntoView(anchor, { y: 'center' }),
    });
    this.view.focus();
  }

  private replaceText(source: string): void {
    const { view } = this;
    // A keyboard would restore the word that it is composing, and losing the focus makes it stop.
    const wasComposing = view.compositionStarted;
    if (wasComposing) view.contentDOM.blur();
    const change = findTextChange(view.state.doc.toString(), source);
    this.undoGrouper.endEntry();
    view.dispatch({
      changes: change,
      selection: { anchor: change.from + change.insert.length },
      annotations: Transaction.remote.of(true),
      scrollIntoView: true,
    });
    if (wasComposing) view.focus();
  }

  private reportUpdate = ({ transactions, state, docChanged, selectionSet }: ViewUpdate): void => {
    const file = this.shownFile;
    if (!file) return;
    const { path, revision } = file;
    if (docChanged) file.source = state.doc.toString();
    for (const transaction of transactions) {
      if (!transaction.docChanged || transaction.annotation(Transaction.remote)) continue;
      const changes: TextEdit['changes'] = [];
      transaction.changes.iterChanges((from, to, _newFrom, _newTo, inserted) =>
        changes.push({ from, to, insert: inserted.toString() }),
      );
      this.sendEvent('editText', {
        path,
        revision,
        changes,
        continuesEntry: this.undoGrouper.addTransaction(transaction),
      });
    }
    if (selectionSet) this.sendEvent('moveCursor', { path, offset: state.selection.main.head });
  };
}
