import type { ImportSyntax, NamespaceSyntax, SyntaxTree } from '../../classModel/syntaxTree';
import { DiagnosticList } from '../../diagnostics/DiagnosticList';
import type { SourceText } from '../../diagnostics/SourceFile';
import { SourceFile } from '../../diagnostics/SourceFile';
import { JavaParser } from './JavaParser';
import { createLexer } from './lexicalGrammar';
import { parseNamedType } from './parseType';
import { parseTopLevelClass } from './parseTypeDeclaration';

/** Importing one static member imports all of its class. `Map.*` imports nested types, as they do. */
function parseImport(parser: JavaParser): ImportSyntax {
  const isStatic = parser.accept('static');
  const target = parser.parseNested(() => parseNamedType(parser));
  const isOnDemand = parser.accept('.');
  if (isOnDemand) parser.require('*');
  parser.expect(';');
  if (isOnDemand)
    return { kind: isStatic || /^[A-Z]/.test(target.name.text) ? 'members' : 'namespace', target };
  return isStatic
    ? { kind: 'members', target: target.qualifier ?? target }
    : { kind: 'alias', target, alias: target.name.text };
}

export function parseFile(text: SourceText, isLibrary = false): SyntaxTree {
  const file = new SourceFile(text);
  const diagnostics = new DiagnosticList();
  const tokens = createLexer(file, diagnostics, isLibrary).scanAllTokens();
  const parser = new JavaParser(tokens, file, diagnostics);
  parser.isLibrary = isLibrary;
  const declared: NamespaceSyntax = { path: [], imports: [], namespaces: [], types: [] };
  const root: NamespaceSyntax = { path: [], imports: [], namespaces: [declared], types: [] };
  while (!parser.isAtEnd) {
    parser.parseWithRecovery(() => {
      if (parser.accept('import')) root.imports.push(parseImport(parser));
      else if (parser.accept('package')) {
        declared.path = parser.parseSeparated('.', () => parser.requireIdentifier().text);
        parser.expect(';');
      } else if (!parser.accept(';')) declared.types.push(parseTopLevelClass(parser));
      return true;
    });
  }
  return { file, root, diagnostics: diagnostics.listDiagnostics() };
}
