import { z } from 'zod';

import type { ValueType } from '../catalog/gameplayDeclarations';
import { definePageProtocol } from '../channel/protocol';
import { LANGUAGES } from '../i18n/messages';

const offsetSchema = z.int().nonnegative();
const valueTypeSchema = z.string() as z.ZodType<ValueType>;

const appearanceSchema = z.object({
  language: z.enum(LANGUAGES),
  /** Names the text area for screen readers. */
  accessibilityLabel: z.string(),
  isDark: z.boolean(),
  /** Each becomes a CSS custom property of the same name. */
  colors: z.record(z.string(), z.string()),
  fontSize: z.number().positive(),
  wrapsLines: z.boolean(),
});
export type EditorAppearance = z.infer<typeof appearanceSchema>;

const fileUpdateSchema = z.object({
  path: z.string(),
  /** Null removes the file. Lines end with LF. */
  source: z.string().nullable(),
  /** Increases with each update that the app sends. */
  revision: z.int(),
});
export type FileUpdate = z.infer<typeof fileUpdateSchema>;

const textEditSchema = z.object({
  path: z.string(),
  /** The revision of the last update of this file that the page has applied. */
  revision: z.int(),
  /** In ascending order, with offsets into the text before the edit. */
  changes: z.array(z.object({ from: offsetSchema, to: offsetSchema, insert: z.string() })),
  /** Whether it belongs to the undo entry of the previous edit. */
  continuesEntry: z.boolean(),
});
export type TextEdit = z.infer<typeof textEditSchema>;

/** Both count from 1. */
const linePositionSchema = z.object({ line: z.int(), column: z.int() });
export type LinePosition = z.infer<typeof linePositionSchema>;

const searchQuerySchema = z.object({
  search: z.string(),
  replace: z.string(),
  caseSensitive: z.boolean(),
});
export type CodeSearchQuery = z.infer<typeof searchQuerySchema>;

/** `currentNumber` counts from 1, and is 0 while no match is selected. */
const matchCountSchema = z.object({ currentNumber: z.int(), total: z.int() });
export type MatchCount = z.infer<typeof matchCountSchema>;

const commandSchema = z.enum([
  'indent',
  'outdent',
  'moveLeft',
  'moveRight',
  'complete',
  'toggleComment',
  'reindent',
  'hideKeyboard',
  'findNext',
  'findPrevious',
  'replaceNext',
  'replaceAll',
]);
export type EditorCommand = z.infer<typeof commandSchema>;

export const codeEditorProtocol = definePageProtocol({
  page: {
    requests: {
      /** Describes the name at the cursor. `location` is null unless a script declares it. */
      findDefinition: {
        parameters: z.null(),
        result: z.object({
          name: z.string(),
          location: linePositionSchema.extend({ path: z.string() }).nullable(),
        }),
      },
    },
    events: {
      setAppearance: appearanceSchema,
      updateFiles: z.array(fileUpdateSchema),
      setCustomBlocks: z.array(
        z.object({
          name: z.string(),
          parameters: z.array(z.object({ name: z.string(), type: valueTypeSchema })),
          returns: valueTypeSchema.nullable(),
        }),
      ),
      showFile: z.object({ path: z.string(), cursorOffset: offsetSchema }),
      revealPosition: linePositionSchema,
      typeText: z.string(),
      runCommand: commandSchema,
      /** Null ends the search. */
      setSearchQuery: searchQuerySchema.nullable(),
    },
  },
  app: {
    requests: {},
    events: {
      editText: textEditSchema,
      moveCursor: z.object({ path: z.string(), offset: offsetSchema }),
      countMatches: matchCountSchema,
      /** From a hardware keyboard. */
      pressShortcut: z.enum(['undo', 'redo', 'find', 'goToDefinition']),
    },
  },
});
export type CodeEditorProtocol = typeof codeEditorProtocol;
