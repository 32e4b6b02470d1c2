import { closeBrackets, closeBracketsKeymap } from '@codemirror/autocomplete';
import { defaultKeymap, indentLess } from '@codemirror/commands';
import { bracketMatching, indentOnInput } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import type { KeyBinding } from '@codemirror/view';
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  highlightSpecialChars,
  keymap,
  lineNumbers,
  tooltips,
} from '@codemirror/view';
import type { PageChannel } from '@glowsmith/engine/channel/Channel';
import type { EventPayload } from '@glowsmith/engine/channel/protocol';
import type {
  CodeEditorProtocol,
  EditorAppearance,
} from '@glowsmith/engine/codeEditor/codeEditorProtocol';

import { pressTab } from './commands';
import { createCompletion } from './extensions/completion';
import { createDiagnostics } from './extensions/diagnostics';
import { indentedLineWrapping } from './extensions/lineWrapping';
import { createSearch } from './extensions/search';
import { createSignatureHelp } from './extensions/signatureHelp';
import { plainPunctuation } from './extensions/typing';
import type { QueryService } from './service/QueryService';

export type SendEvent = PageChannel<CodeEditorProtocol>['sendEvent'];
type Shortcut = EventPayload<CodeEditorProtocol['app'], 'pressShortcut'>;

const TOOLTIP_MARGIN = 8;
const CURSOR_SCROLL_MARGIN = 48;
const SHORTCUTS: Record<string, Shortcut> = {
  'Mod-z': 'undo',
  'Mod-Shift-z': 'redo',
  'Mod-y': 'redo',
  'Mod-f': 'find',
  F12: 'goToDefinition',
};
const HISTORY_INPUT_TYPES: Record<string, Shortcut | undefined> = {
  historyUndo: 'undo',
  historyRedo: 'redo',
};

/** The page has no history of its own: keys and the system's undo gesture reach the project's. */
function forwardShortcuts(sendEvent: SendEvent): Extension {
  function sendShortcut(shortcut: Shortcut | undefined): boolean {
    if (shortcut) sendEvent('pressShortcut', shortcut);
    return !!shortcut;
  }
  const bindings = Object.entries(SHORTCUTS).map(([key, shortcut]): KeyBinding => ({
    key,
    run: () => sendShortcut(shortcut),
  }));
  return [
    keymap.of(bindings),
    EditorView.domEventHandlers({
      beforeinput: ({ inputType }) => sendShortcut(HISTORY_INPUT_TYPES[inputType]),
    }),
  ];
}

/** The extensions that are the same for every file. */
export function createEditingExtensions(
  queryService: QueryService,
  sendEvent: SendEvent,
): Extension {
  return [
    lineNumbers(),
    highlightActiveLine(),
    highlightActiveLineGutter(),
    highlightSpecialChars(),
    indentOnInput(),
    bracketMatching(),
    closeBrackets(),
    plainPunctuation,
    createCompletion(queryService),
    createSignatureHelp(queryService),
    createDiagnostics(queryService),
    createSearch((matchCount) => sendEvent('countMatches', matchCount)),
    forwardShortcuts(sendEvent),
    keymap.of([
      ...closeBracketsKeymap,
      { key: 'Tab', run: pressTab, shift: indentLess },
      ...defaultKeymap,
    ]),
    EditorView.scrollMargins.of(() => ({ bottom: CURSOR_SCROLL_MARGIN })),
    tooltips({
      tooltipSpace: () => ({
        top: 0,
        left: TOOLTIP_MARGIN,
        right: innerWidth - TOOLTIP_MARGIN,
        bottom: innerHeight,
      }),
    }),
  ];
}

export function createAppearanceExtension({
  accessibilityLabel,
  isDark,
  colors,
  fontSize,
  wrapsLines,
}: EditorAppearance): Extension {
  const declarations = Object.entries(colors).map(([name, color]) => `--${name}: ${color}`);
  return [
    EditorView.darkTheme.of(isDark),
    EditorView.editorAttributes.of({
      style: [...declarations, `font-size: ${fontSize}px`].join('; '),
    }),
    EditorView.contentAttributes.of({ 'aria-label': accessibilityLabel }),
    wrapsLines ? indentedLineWrapping : [],
  ];
}
