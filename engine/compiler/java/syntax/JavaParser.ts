import type { ExpressionSyntax, StatementSyntax } from '../../classModel/syntaxTree';
import type { Token } from '../../syntax/Lexer';
import { parseBody } from '../../syntax/parseCommonStatement';
import { TokenCursor } from '../../syntax/TokenCursor';
import { getFileIndex } from './javaNodes';
import { parseExpression } from './parseExpression';
import { parseEmbeddedStatement, parseStatement } from './parseStatement';
import { recordUnreachableStatement } from './reachability';

/** The rules are free functions in this directory, which recurse through this class. */
export class JavaParser extends TokenCursor {
  readonly hasLabeledJumps = true;
  readonly fileIndex = getFileIndex(this.file);
  isLibrary = false;
  /** The binary name of the class that is being parsed. */
  className = '';
  /** The number of `instanceof` variables so far. */
  patternCount = 0;
  private readonly binaryNames = new Set<string>();

  parseExpression(): ExpressionSyntax {
    return this.parseNested(() => parseExpression(this));
  }

  parseStatement(): StatementSyntax {
    return this.parseNested(() => parseStatement(this));
  }

  parseEmbeddedStatement(): StatementSyntax {
    return parseBody(this, () => parseEmbeddedStatement(this));
  }

  parseBlock(): StatementSyntax & { kind: 'block' } {
    const { start } = this.current;
    const statements = this.parseBraced(() => this.parseStatement());
    recordUnreachableStatement(this, statements);
    return { kind: 'block', statements, ...this.getSpanFrom(start) };
  }

  /** Returns a parser for `tokens`, which are another part of the same file. */
  createInnerParser(tokens: Token[]): JavaParser {
    const parser = new JavaParser(tokens, this.file, this.diagnostics);
    parser.isLibrary = this.isLibrary;
    return parser;
  }

  /** Parses one or more items that `separator` divides. */
  parseSeparated<Node>(separator: string, parseItem: () => Node): Node[] {
    const items = [parseItem()];
    while (this.accept(separator)) items.push(parseItem());
    return items;
  }

  /** Numbers a local class as javac does. `name` is empty for an anonymous one. */
  createLocalBinaryName(name: string): string {
    let number = 1;
    while (this.binaryNames.has(`${this.className}$${number}${name}`)) number++;
    const binaryName = `${this.className}$${number}${name}`;
    this.binaryNames.add(binaryName);
    return binaryName;
  }
}
