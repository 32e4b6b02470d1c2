import type { Diagnostic } from '../../diagnostics/DiagnosticList';
import { DiagnosticList } from '../../diagnostics/DiagnosticList';
import type { SourceText } from '../../diagnostics/SourceFile';
import { SourceFile } from '../../diagnostics/SourceFile';
import type { Macro } from './MacroExpander';
import { parseTranslationUnit } from './parseDeclaration';
import type { KnownNames } from './Parser';
import { Parser } from './Parser';
import { Preprocessor } from './Preprocessor';
import type { DeclarationNode } from './syntaxTree';
import type { CppToken } from './tokens';

export interface ParsedUnit {
  declarations: DeclarationNode[];
  diagnostics: Diagnostic[];
  firstToken: CppToken;
  knownNames: KnownNames;
  macros: ReadonlyMap<string, Macro>;
}

/** Parses `texts`, which must not be empty, as one translation unit that continues `previous`. */
export function parseFiles(
  texts: readonly SourceText[],
  previous: Pick<ParsedUnit, 'knownNames' | 'macros'>,
): ParsedUnit {
  const diagnostics = new DiagnosticList();
  const preprocessor = new Preprocessor(
    texts.map((text) => new SourceFile(text)),
    previous.macros,
    diagnostics,
  );
  const tokens = preprocessor.preprocess();
  const parser = new Parser(tokens, diagnostics, previous.knownNames);
  const declarations = parseTranslationUnit(parser);
  const { types, memberTypes, templates, reserved } = parser;
  return {
    declarations,
    diagnostics: diagnostics.listDiagnostics(),
    firstToken: tokens[0],
    knownNames: { types, memberTypes, templates, reserved },
    macros: preprocessor.expander.macros,
  };
}
