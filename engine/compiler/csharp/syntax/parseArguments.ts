import type { ArgumentSyntax, ExpressionSyntax } from '../../classModel/syntaxTree';
import type { CSharpParser } from './CSharpParser';
import { scanOrRewind, scanType } from './parseType';

/** Parses `Type name` before `,`, `)` or `in`. Returns null, without moving, for anything else. */
export function scanDeclaration(parser: CSharpParser): ExpressionSyntax | null {
  const { start } = parser.current;
  return scanOrRewind(parser, () => {
    const type = parser.isAt('from') ? null : scanType(parser);
    const isDeclaration =
      type && parser.isAtIdentifier() && [',', ')', 'in'].some((text) => parser.isAt(text, 1));
    return isDeclaration
      ? { kind: 'declaration', type, name: parser.parseName(), ...parser.getSpanFrom(start) }
      : null;
  });
}

/** The cursor is after the opening bracket. */
export function parseArguments(parser: CSharpParser, closer: string): ArgumentSyntax[] {
  return parser.parseList(closer, () => {
    const name = parser.isAtIdentifier() && parser.isAt(':', 1) ? parser.advance().text : undefined;
    if (name) parser.advance();
    parser.accept('in');
    const mode = parser.accept('ref') ? 'ref' : parser.accept('out') ? 'out' : undefined;
    return {
      name,
      mode,
      value: (mode === 'out' ? scanDeclaration(parser) : null) ?? parser.parseExpression(),
    };
  });
}
