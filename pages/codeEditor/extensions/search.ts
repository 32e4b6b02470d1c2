import {
  closeSearchPanel,
  findNext,
  getSearchQuery,
  openSearchPanel,
  search,
  searchPanelOpen,
  SearchQuery,
  setSearchQuery,
} from '@codemirror/search';
import type { EditorState, Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { CodeSearchQuery, MatchCount } from '@glowsmith/engine/codeEditor/codeEditorProtocol';

function countMatches(state: EditorState): MatchCount {
  const query = getSearchQuery(state);
  const matchCount = { currentNumber: 0, total: 0 };
  if (!query.valid) return matchCount;
  const { from, to } = state.selection.main;
  const cursor = query.getCursor(state);
  for (let match = cursor.next(); !match.done; match = cursor.next()) {
    matchCount.total += 1;
    if (match.value.from === from && match.value.to === to)
      matchCount.currentNumber = matchCount.total;
  }
  return matchCount;
}

export function createSearch(reportMatches: (matchCount: MatchCount) => void): Extension {
  return [
    search({
      // The app draws the search bar. CodeMirror highlights matches only while it has a panel.
      createPanel: () => ({ dom: document.createElement('div') }),
      scrollToMatch: (range) => EditorView.scrollIntoView(range, { y: 'center' }),
    }),
    EditorView.updateListener.of(({ state, transactions }) => {
      if (transactions.length > 0 && searchPanelOpen(state)) reportMatches(countMatches(state));
    }),
  ];
}

/** Selects the first match from the start of the selection on. A `query` of null ends the search. */
export function applySearchQuery(view: EditorView, query: CodeSearchQuery | null): void {
  if (!query) return void closeSearchPanel(view);
  if (!searchPanelOpen(view.state)) openSearchPanel(view);
  view.dispatch({
    effects: setSearchQuery.of(new SearchQuery({ ...query, literal: true })),
    selection: { anchor: view.state.selection.main.from },
  });
  if (query.search !== '') findNext(view);
}
