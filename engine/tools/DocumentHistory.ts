import isDeepEqual from 'fast-deep-equal';
import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';

import { MAX_UNDO_ENTRY_COUNT } from '../project/ProjectHistory';

export interface HistoryState<Document> {
  document: Document;
  /** The document without the edits of the gesture in progress. */
  committedDocument: Document;
  undoEntries: readonly Document[];
  redoEntries: readonly Document[];
}

/** Undo and redo for an immutable document. Each edit, or each whole gesture, is one entry. */
export class DocumentHistory<Document> {
  readonly state: StoreApi<HistoryState<Document>>;
  isGestureActive = false;

  constructor(document: Document) {
    this.state = createStore<HistoryState<Document>>(() => ({
      document,
      committedDocument: document,
      undoEntries: [],
      redoEntries: [],
    }));
  }

  get document(): Document {
    return this.state.getState().document;
  }

  /** An equal document adds no entry. */
  setDocument(document: Document): void {
    if (this.isGestureActive) this.state.setState({ document });
    else this.commitDocument(document);
  }

  updateDocument(changes: Partial<Document>): void {
    this.setDocument({ ...this.document, ...changes });
  }

  beginGesture = (): void => {
    this.commitGesture();
    this.isGestureActive = true;
  };

  commitGesture = (): void => {
    this.isGestureActive = false;
    this.commitDocument(this.document);
  };

  cancelGesture = (): void => {
    this.isGestureActive = false;
    this.state.setState(({ committedDocument }) => ({ document: committedDocument }));
  };

  undo = (): void => {
    this.commitGesture();
    const { undoEntries, redoEntries } = this.state.getState();
    const document = undoEntries.at(-1);
    if (!document) return;
    this.state.setState({
      document,
      committedDocument: document,
      undoEntries: undoEntries.slice(0, -1),
      redoEntries: [...redoEntries, this.document],
    });
  };

  redo = (): void => {
    this.commitGesture();
    const { undoEntries, redoEntries } = this.state.getState();
    const document = redoEntries.at(-1);
    if (!document) return;
    this.state.setState({
      document,
      committedDocument: document,
      undoEntries: [...undoEntries, this.document],
      redoEntries: redoEntries.slice(0, -1),
    });
  };

  private commitDocument(document: Document): void {
    const { committedDocument, undoEntries } = this.state.getState();
    if (isDeepEqual(document, committedDocument)) return this.cancelGesture();
    this.state.setState({
      document,
      committedDocument: document,
      undoEntries: [...undoEntries, committedDocument].slice(-MAX_UNDO_ENTRY_COUNT),
      redoEntries: [],
    });
  }
}
