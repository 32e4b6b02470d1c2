import type { Compilation } from '../classModel/Compilation';
import { lookUpMembers } from '../classModel/symbols/memberLookup';
import type { MemberSymbol } from '../classModel/symbols/members';
import { listDeclaredMethods } from '../classModel/symbols/overrides';
import type { TypeDefinition } from '../classModel/symbols/TypeDefinition';
import { listClassChain } from '../classModel/symbols/typeRelations';
import type { Type } from '../classModel/symbols/types';
import type { MemberSyntax } from '../classModel/syntaxTree';
import { DiagnosticList } from '../diagnostics/DiagnosticList';
import { SourceFile } from '../diagnostics/SourceFile';
import { Lexer } from '../syntax/Lexer';
import { CSharpParser } from './syntax/CSharpParser';
import { createLexicalGrammar } from './syntax/lexicalGrammar';
import { parseMembers } from './syntax/parseTypeDeclaration';

interface PrimaryParameter {
  name: string;
  typeText: string;
}

/** Every node is placed at the name of the type, where any error in it is then reported. */
function parseSynthesized(definition: TypeDefinition, source: string): MemberSyntax[] {
  const { start } = definition.syntax.name;
  const diagnostics = new DiagnosticList();
  const tokens = new Lexer(
    new SourceFile({ path: '', source: `{${source}}` }),
    createLexicalGrammar(),
    diagnostics,
  ).scanAllTokens();
  const parser = new CSharpParser(
    tokens.map((token) => ({ ...token, start, end: start })),
    definition.context.file,
    diagnostics,
  );
  parser.isSynthesized = true;
  return parseMembers(parser, definition.name, definition.category);
}

function listPrimaryParameters({ declarations }: TypeDefinition): PrimaryParameter[] {
  return declarations.flatMap(
    ({
      syntax: {
        members: [first],
      },
      context: { file },
    }) =>
      first?.kind === 'method' && first.isPrimary
        ? first.parameters.map(({ name, type }) => ({
            name: name.text,
            typeText: file.source.slice(type?.start, type?.end),
          }))
        : [],
  );
}

/** A parameter that only initializers use needs no field. A false match just keeps the field. */
function isMentionedInBodies({ declarations }: TypeDefinition, name: string): boolean {
  return declarations.some(({ syntax, context: { file } }) =>
    syntax.members.some(
      (member) =>
        member.kind !== 'field' &&
        !(member.kind === 'method' && member.isPrimary) &&
        file.source.slice(member.start, member.end).includes(name),
    ),
  );
}

function declaresMethod(definition: TypeDefinition, name: string, parameterType?: Type): boolean {
  return listDeclaredMethods(definition.selfType, name).some(
    ({ member: { parameters } }) =>
      parameters.length === Number(!!parameterType) && parameters[0]?.type === parameterType,
  );
}

function writeParameterMember(
  definition: TypeDefinition,
  { name, typeText }: PrimaryParameter,
): string {
  if (!definition.syntax.isRecord) return `private ${typeText} @${name} = @${name};`;
  const isMutable = definition.category === 'struct' && !definition.modifiers.has('readonly');
  return `public ${typeText} @${name} { get; ${isMutable ? 'set' : 'init'}; } = @${name};`;
}

function isPrintable(member: MemberSymbol): boolean {
  const isData =
    member.kind === 'field' ||
    (member.kind === 'property' && !!member.getter && member.parameters.length === 0);
  return (
    isData &&
    member.accessibility === 'public' &&
    !member.isStatic &&
    !member.head.modifiers.has('event')
  );
}

/** A record prints its positional members before the others, and its base's before its own. */
function listPrintedNames(definition: TypeDefinition): string[] {
  const names = listClassChain(definition.selfType)
    .reverse()
    .flatMap(({ definition: owner }) =>
      owner.syntax.isRecord
        ? [
            ...listPrimaryParameters(owner).map(({ name }) => name),
            ...owner.members.all.filter(isPrintable).map(({ name }) => name),
          ]
        : [],
    );
  return [...new Set(names)];
}

/** Writes `Name { A = 1, B = 2 }` as an expression. */
export function writeMemberListing(prefix: string, names: readonly string[]): string {
  const parts = names.map(
    (name, index) => `"${index > 0 ? ',' : ''} ${name} = " + __helpers.ToText(this.@${name})`,
  );
  return [`"${prefix}{"`, ...parts, '" }"'].join(' + ');
}

function writeEquality(
  compilation: Compilation,
  definition: TypeDefinition,
  selfText: string,
  fieldNames: string[],
): string[] {
  const { isRecord } = definition.syntax;
  const isStruct = definition.category === 'struct';
  const base = definition.supertypes.baseType;
  const baseText =
    base?.definition.syntax.isRecord &&
    definition.context.file.source.slice(
      definition.syntax.baseTypes[0].start,
      definition.syntax.baseTypes[0].end,
    );
  const tests = [
    isStruct
      ? 'true'
      : baseText
        ? `base.Equals((${baseText})other)`
        : '__helpers.HaveSameClass(this, other)',
    ...fieldNames.map((name) => `__helpers.AreEqual(this.@${name}, other.@${name})`),
  ].join(' && ');
  const hash = fieldNames.reduce(
    (previous, name) => `__helpers.CombineHash(${previous}, this.@${name})`,
    baseText ? 'base.GetHashCode()' : '17',
  );
  return [
    declaresMethod(definition, 'GetHashCode')
      ? ''
      : `public override int GetHashCode() => ${hash};`,
    declaresMethod(definition, 'Equals', compilation.getRole('object'))
      ? ''
      : `public override bool Equals(object value) => value is ${selfText} other && ${isRecord ? 'this.Equals(other)' : tests};`,
    !isRecord || declaresMethod(definition, 'Equals', definition.selfType)
      ? ''
      : `public ${isStruct ? '' : 'virtual'} bool Equals(${selfText} other) => ${tests};`,
    baseText ? `public override bool Equals(${baseText} other) => this.Equals((object)other);` : '',
  ];
}

function writeRecordMembers(
  compilation: Compilation,
  definition: TypeDefinition,
  selfText: string,
  parameters: PrimaryParameter[],
): string[] {
  const [printMembers] = definition.members.byName.get('PrintMembers') ?? [];
  if (printMembers)
    compilation.reportError(
      printMembers.context.file,
      printMembers.head.name,
      'unsupportedConstruct',
      { construct: 'PrintMembers' },
    );
  const hasToString =
    declaresMethod(definition, 'ToString') ||
    lookUpMembers(compilation, definition.selfType, 'ToString')[0]?.member.head.modifiers.has(
      'sealed',
    );
  const hasDeconstruct = listDeclaredMethods(definition.selfType, 'Deconstruct').some(
    ({ member }) => member.parameters.length === parameters.length,
  );
  const equality =
    definition.category === 'struct'
      ? 'left.Equals(right)'
      : '(object)left == (object)right || ((object)left != null && left.Equals(right))';
  return [
    hasToString
      ? ''
      : `public override string ToString() => ${writeMemberListing(`${definition.name} `, listPrintedNames(definition))};`,
    `public static bool operator ==(${selfText} left, ${selfText} right) => ${equality};`,
    `public static bool operator !=(${selfText} left, ${selfText} right) => !(left == right);`,
    parameters.length === 0 || hasDeconstruct
      ? ''
      : `public void Deconstruct(${parameters.map(({ name, typeText }) => `out ${typeText} @${name}`).join(', ')}) { ${parameters.map(({ name }) => `@${name} = this.@${name};`).join(' ')} }`,
  ];
}

/** The members of a record, the equality of a struct, and the fields of a primary constructor. */
export function synthesizeMembers(
  compilation: Compilation,
  definition: TypeDefinition,
): MemberSyntax[] {
  const { syntax, members, ownTypeParameters, name, category, isLibrary } = definition;
  const parameters = listPrimaryParameters(definition);
  const hasValueEquality =
    syntax.isRecord || (category === 'struct' && !(isLibrary && members.byName.has('GetHashCode')));
  if (!hasValueEquality && parameters.length === 0) return [];

  const isDeclared = (parameter: PrimaryParameter) =>
    members.byName.has(parameter.name) ||
    lookUpMembers(
      compilation,
      definition.selfType,
      parameter.name,
      (member) => member.accessibility !== 'private',
    ).length > 0;
  const storedParameters = parameters.filter(
    (parameter) =>
      !isDeclared(parameter) &&
      (syntax.isRecord || isMentionedInBodies(definition, parameter.name)),
  );
  const fieldNames = [
    ...storedParameters,
    ...members.fields.filter((field) => !field.isStatic),
  ].map((field) => field.name);
  const selfText = `@${name}${ownTypeParameters.length > 0 ? `<${ownTypeParameters.map((parameter) => parameter.name).join(', ')}>` : ''}`;
  return parseSynthesized(
    definition,
    [
      ...storedParameters.map((parameter) => writeParameterMember(definition, parameter)),
      ...(hasValueEquality ? writeEquality(compilation, definition, selfText, fieldNames) : []),
      ...(syntax.isRecord ? writeRecordMembers(compilation, definition, selfText, parameters) : []),
    ].join('\n'),
  );
}
