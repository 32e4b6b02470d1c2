import type { Completion, CompletionContext, CompletionResult } from '@codemirror/autocomplete';
import { autocompletion, insertCompletionText, pickedCompletion } from '@codemirror/autocomplete';
import type { Extension } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import { splitSignature } from '@glowsmith/engine/codeEditor/splitSignature';
import type {
  CompletionList,
  SymbolDescription,
} from '@glowsmith/engine/compiler/languageFrontEnd';
import { Box, Braces, Hash, Shapes, Tag, Type, Variable, Wrench } from 'lucide-static';

import type { QueryService } from '../service/QueryService';
import { createElement, createHelpText } from './createElement';
import { isInCommentOrString } from './syntax';
import { createTypingTransaction } from './typing';

type SymbolKind = SymbolDescription['kind'];

const ICON_SOURCES: Record<SymbolKind, string> = {
  keyword: Type,
  namespace: Braces,
  type: Shapes,
  variable: Variable,
  field: Tag,
  property: Wrench,
  method: Box,
  constant: Hash,
};
/** Among equally good matches, the nearest declaration comes first. */
const BOOSTS: Record<SymbolKind, number> = {
  variable: 4,
  field: 3,
  property: 2,
  method: 2,
  constant: 2,
  keyword: 1,
  type: 0,
  namespace: -1,
};
const WORD_PATTERN = /^[\p{L}\p{Nd}_]*$/u;
/** The start of a name, or a member operator that does not follow a number. */
const TRIGGER_PATTERN = /(?:^|[^\p{L}\p{Nd}_])[\p{L}_][\p{L}\p{Nd}_]*\.?$|(?:[)\]"]\.|->|::)$/u;

function renderIcon({ type }: Completion): Node {
  const icon = createElement('span', `completion-icon completion-icon-${type}`);
  icon.innerHTML = ICON_SOURCES[type as SymbolKind];
  return icon;
}

/** Adds the parentheses, and leaves the cursor between them if the method has parameters. */
function createCallInserter(name: string, hasParameters: boolean): Completion['apply'] {
  return (view: EditorView, completion, from, to) => {
    const insertText = (text: string) => insertCompletionText(view.state, text, from, to);
    const pick = { annotations: pickedCompletion.of(completion) };
    if (view.state.sliceDoc(to, to + 1) === '(') return view.dispatch(insertText(name), pick);
    if (!hasParameters) return view.dispatch(insertText(`${name}()`), pick);
    // A parenthesis that is typed gets a closing one, which the user's own `)` then steps over.
    const { changes, selection, effects } = createTypingTransaction(
      view.state.update(insertText(name)).state,
      '(',
    );
    view.dispatch(insertText(name), { changes, selection, effects, sequential: true }, pick);
  };
}

function createOption(item: CompletionList['items'][number]): Completion {
  const { name, kind, signature, documentation, insertText } = item;
  const { prefix, suffix } = splitSignature(item);
  const isCall = kind === 'method' && suffix.startsWith('(');
  return {
    label: name,
    type: kind,
    boost: BOOSTS[kind],
    detail: kind === 'method' ? suffix : ` ${prefix}`,
    apply: insertText ?? (isCall ? createCallInserter(name, !suffix.startsWith('()')) : name),
    info:
      documentation || kind === 'method'
        ? () =>
            documentation
              ? createHelpText(documentation)
              : createElement('div', 'help-signature', signature)
        : undefined,
  };
}

export function createCompletion(queryService: QueryService): Extension {
  async function listOptions({
    state,
    pos,
    explicit,
  }: CompletionContext): Promise<CompletionResult | null> {
    const linePrefix = state.sliceDoc(state.doc.lineAt(pos).from, pos);
    if (!explicit && (!TRIGGER_PATTERN.test(linePrefix) || isInCommentOrString(state, pos)))
      return null;
    const { start, items } = await queryService('completions', pos);
    return { from: start, options: items.map(createOption), validFor: WORD_PATTERN };
  }
  return autocompletion({
    override: [listOptions],
    icons: false,
    activateOnTypingDelay: 30,
    maxRenderedOptions: 40,
    addToOptions: [{ render: renderIcon, position: 20 }],
    // The help is a footer of the list: a phone has no room beside it.
    positionInfo: () => ({}),
  });
}
