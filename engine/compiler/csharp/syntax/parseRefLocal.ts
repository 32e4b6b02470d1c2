import { passByReference } from '../../classModel/binding/callArguments';
import { createValue } from '../../classModel/binding/operands';
import { isImplicitType } from '../../classModel/declarations/TypeResolver';
import { containsError, isSameType } from '../../classModel/symbols/types';
import type { StatementSyntax } from '../../classModel/syntaxTree';
import { createLocal, declareVariable, dereference, readVariable } from '../../ir/builders';
import type { CSharpParser } from './CSharpParser';
import { parseType } from './parseType';

/** Parses `ref T name = ref place;` after the first keyword. The name is then like a `ref` parameter. */
export function parseRefLocal(parser: CSharpParser, start: number): StatementSyntax {
  const storage = parser.accept('readonly') ? 'readOnly' : 'variable';
  const typeSyntax = parseType(parser);
  const name = parser.parseName();
  if (parser.isAt('(')) parser.failUnsupported('ref return', name);
  parser.require('=');
  parser.require('ref');
  const place = parser.parseExpression();
  parser.expect(';');
  return {
    kind: 'custom',
    ...parser.getSpanFrom(start),
    bind(binder) {
      const operand = binder.bindValue(place);
      const type = isImplicitType(typeSyntax) ? operand.type : binder.resolveType(typeSyntax);
      if (!isSameType(type, operand.type) && !containsError(type) && !containsError(operand.type)) {
        const [from, to] = [operand.type, type].map((each) => binder.formatType(each));
        binder.fail(place, 'cannotConvert', { from, to });
      }
      const reference = passByReference(binder, { operand, span: place }, type);
      const variable = createLocal();
      binder.declareValue(name, createValue(type, dereference(readVariable(variable)), storage));
      return [declareVariable(variable, reference)];
    },
  };
}
