import type { StreamParser, StringStream } from '@codemirror/language';
import {
  HighlightStyle,
  indentUnit,
  StreamLanguage,
  syntaxHighlighting,
  syntaxTree,
} from '@codemirror/language';
import { cpp, csharp, java } from '@codemirror/legacy-modes/mode/clike';
import type { EditorState, Extension } from '@codemirror/state';
import type { ScriptLanguage } from '@glowsmith/engine/project/primitives';
import { tags } from '@lezer/highlight';

const DEFAULT_INDENT_UNIT = '    ';

/** The C-like parsers do not tell types, calls and members apart, so the name's surroundings do. */
function refineStyle(style: string | null, stream: StringStream): string | null {
  if (style !== 'variable' && style !== 'def' && style !== 'type') return style;
  const name = stream.current();
  const isCapitalized = /^\p{Lu}/u.test(name);
  if (style === 'type') return isCapitalized ? 'type' : 'keyword';
  const textBefore = stream.string.slice(Math.max(0, stream.start - 8), stream.start);
  if (/\bnew\s+$/.test(textBefore)) return 'type';
  if (stream.match(/^\s*\(/, false)) return 'variableName.function';
  return isCapitalized && !/(\.|->)$/.test(textBefore) ? 'type' : 'variable';
}

function defineLanguage(parser: StreamParser<unknown>): StreamLanguage<unknown> {
  return StreamLanguage.define({
    ...parser,
    token: (stream, state) => refineStyle(parser.token(stream, state), stream),
  });
}

/** Also aligns an access label such as `public:` with its class. */
const cppParser: StreamParser<unknown> = {
  ...cpp,
  indent(state, textAfter, context) {
    const column = cpp.indent?.(state, textAfter, context) ?? null;
    const isAccessLabel = /^(?:public|protected|private):/.test(textAfter);
    return column !== null && isAccessLabel ? Math.max(0, column - context.unit) : column;
  },
  languageData: {
    ...cpp.languageData,
    indentOnInput: /^\s*(?:(?:case .*?|default|public|protected|private):|\{\}?|\})$/,
  },
};

const LANGUAGES = {
  csharp: defineLanguage(csharp),
  java: defineLanguage(java),
  cpp: defineLanguage(cppParser),
};

const HIGHLIGHT_STYLE = HighlightStyle.define([
  { tag: [tags.keyword, tags.atom, tags.meta], color: 'var(--syntaxKeyword)' },
  { tag: tags.typeName, color: 'var(--syntaxType)' },
  { tag: tags.function(tags.variableName), color: 'var(--syntaxCall)' },
  { tag: tags.string, color: 'var(--syntaxText)' },
  { tag: tags.number, color: 'var(--syntaxNumber)' },
  { tag: tags.comment, color: 'var(--syntaxComment)' },
]);

/** Returns the indentation of the first line inside a block. */
function detectIndentUnit(source: string): string {
  return /\{\n+(?:\w+:\n)?(\t| {2,4})\S/.exec(source)?.[1] ?? DEFAULT_INDENT_UNIT;
}

export function createSyntaxSupport(language: ScriptLanguage, source: string): Extension {
  return [
    LANGUAGES[language],
    syntaxHighlighting(HIGHLIGHT_STYLE),
    indentUnit.of(detectIndentUnit(source)),
  ];
}

export function isInCommentOrString(state: EditorState, offset: number): boolean {
  return ['comment', 'string'].includes(syntaxTree(state).resolveInner(offset, -1).name);
}
