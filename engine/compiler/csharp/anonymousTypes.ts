import { inferMemberName } from '../classModel/binding/bindExpression';
import type { Binder } from '../classModel/binding/Binder';
import { createObject } from '../classModel/binding/objectCreation';
import type { Value } from '../classModel/binding/operands';
import type { TypeDefinition } from '../classModel/symbols/TypeDefinition';
import { constructType } from '../classModel/symbols/types';
import type { ExpressionSyntax, InitializerEntry } from '../classModel/syntaxTree';
import type { Span } from '../diagnostics/SourceFile';

function findMember(entry: InitializerEntry): { name: string; value: ExpressionSyntax } | null {
  if (entry.kind === 'set')
    return Array.isArray(entry.target) || Array.isArray(entry.value)
      ? null
      : { name: entry.target.text, value: entry.value };
  const name = entry.values.length === 1 ? inferMemberName(entry.values[0]) : null;
  return name ? { name, value: entry.values[0] } : null;
}

/** Anonymous objects with the same member names share one generic class. */
function getAnonymousClass({ compilation }: Binder, names: string[]): TypeDefinition {
  const existing = compilation.synthesizedTypes.get(names.join());
  if (existing) return existing;
  const className = `AnonymousType${compilation.synthesizedTypes.size}`;
  const typeName =
    className +
    (names.length > 0 ? `<${names.map((_name, index) => `T${index}`).join(', ')}>` : '');
  const writeEach = (write: (name: string, type: string) => string, separator: string) =>
    names.map((name, index) => write(name, `T${index}`)).join(separator);
  const source = `namespace System.Anonymous;
    sealed class ${typeName}(${writeEach((name, type) => `${type} @${name}`, ', ')}) {
      ${writeEach((name, type) => `public ${type} @${name} { get; } = @${name};`, '\n')}
      public override string ToString() => "{" ${writeEach((name) => `+ " ${name} = " + System.Helpers.ToText(this.@${name})`, ' + "," ')} + " }";
      public override bool Equals(object value) => value is ${typeName} other ${writeEach((name) => `&& System.Helpers.AreEqual(this.@${name}, other.@${name})`, ' ')};
      public override int GetHashCode() => ${names.reduce((hash, name) => `System.Helpers.CombineHash(${hash}, this.@${name})`, '17')};
    }`;
  compilation.declareTree(compilation.dialect.parseFile({ path: className, source }), true);
  const [definition] = compilation.findDefinitions(`System.Anonymous.${className}`);
  compilation.synthesizedTypes.set(names.join(), definition);
  return definition;
}

const MAX_MEMBER_COUNT = 50;

/** Binds `new { A = a, b.B }`. */
export function bindAnonymousObject(
  binder: Binder,
  entries: InitializerEntry[],
  span: Span,
): Value {
  if (entries.length > MAX_MEMBER_COUNT) return binder.fail(span, 'tooComplex');
  const names: string[] = [];
  const values: Value[] = [];
  for (const entry of entries) {
    const member = findMember(entry);
    if (!member) return binder.fail(entry, 'expectedIdentifier');
    if (names.includes(member.name))
      return binder.fail(entry, 'duplicateName', { name: member.name });
    const value = binder.bindValue(member.value);
    if (value.type.kind === 'null' || value.type.kind === 'void')
      return binder.fail(entry, 'cannotInferType');
    names.push(member.name);
    values.push(value);
  }
  const type = constructType(
    getAnonymousClass(binder, names),
    values.map((value) => value.type),
  );
  return createObject(
    binder,
    type,
    values.map((operand) => ({ operand, span })),
    span,
  );
}
