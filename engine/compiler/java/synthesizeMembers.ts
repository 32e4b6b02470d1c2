import type { Compilation } from '../classModel/Compilation';
import { haveSameErasure } from '../classModel/symbols/erasure';
import { listDeclaredMethods } from '../classModel/symbols/overrides';
import type { TypeDefinition } from '../classModel/symbols/TypeDefinition';
import { hasRole } from '../classModel/symbols/types';
import type { MemberSyntax, ParameterSyntax } from '../classModel/syntaxTree';
import { CONSTRUCTOR_NAME, STATIC_CONSTRUCTOR_NAME } from '../classModel/syntaxTree';
import { DiagnosticList } from '../diagnostics/DiagnosticList';
import { SourceFile } from '../diagnostics/SourceFile';
import {
  bindSupertypeInitialization,
  hasStaticEffects,
  listInitializedSupertypes,
} from './binding/staticInitialization';
import type { JavaClass } from './syntax/javaNodes';
import { JavaParser } from './syntax/JavaParser';
import { createLexer } from './syntax/lexicalGrammar';
import { createCanonicalConstructor, parseMember } from './syntax/parseMember';
import { HELPERS_NAME } from './syntax/parsePrimary';

/** Every node is placed at the name of the type, where any error in it is then reported. */
function parseSynthesized(
  { syntax, context, name }: TypeDefinition,
  source: string,
): MemberSyntax[] {
  const { start } = syntax.name;
  const diagnostics = new DiagnosticList();
  const file = new SourceFile({ path: context.file.path, source: `{${source}}` });
  const tokens = createLexer(file, diagnostics).scanAllTokens();
  const parser = new JavaParser(
    tokens.map((token) => ({ ...token, start, end: start })),
    file,
    diagnostics,
  );
  parser.isLibrary = true;
  return parser.parseBraced(() => parseMember(parser, { name })).flat();
}

function writeEnumMembers({ name, members }: TypeDefinition): string {
  const constants = members.fields
    .filter(({ head }) => head.modifiers.has('enumConstant'))
    .map((field) => field.name);
  return `public static ${name}[] values() { return new ${name}[] {${constants.join()}}; }
    public java.lang.Class<${name}> getDeclaringClass() { return ${name}.class; }
    public static ${name} valueOf(java.lang.String name) { return ${HELPERS_NAME}.findEnumConstant(values(), name); }`;
}

function synthesizeRecordMembers(
  definition: TypeDefinition,
  components: ParameterSyntax[],
): MemberSyntax[] {
  const { name, selfType, syntax, members, context } = definition;
  const names = components.map((component) => component.name.text);
  const lacksMethod = (methodName: string, parameterCount = 0) =>
    !listDeclaredMethods(selfType, methodName).some(
      ({ member }) =>
        member.parameters.length === parameterCount &&
        member.parameters.every(({ type }) => hasRole(type, 'object')),
    );
  const accessors = components
    .filter((component) => lacksMethod(component.name.text))
    .map(
      ({ name: { text, start }, type }) =>
        `public ${context.file.source.slice(type?.start, start).replace('...', '[]')} ${text}() { return this.${text}; }`,
    );
  const listing = names
    .map((field, index) => ` + "${index > 0 ? ', ' : ''}${field}=" + this.${field}`)
    .join('');
  const equality = names
    .map((field) => ` && java.util.Objects.equals(this.${field}, ((${name}) other).${field})`)
    .join('');
  const hash = names.reduce(
    (previous, field) => `31 * (${previous}) + java.util.Objects.hashCode(this.${field})`,
    '0',
  );
  const source = [
    ...accessors,
    lacksMethod('toString')
      ? `public java.lang.String toString() { return "${name}["${listing} + "]"; }`
      : '',
    lacksMethod('equals', 1)
      ? `public boolean equals(java.lang.Object other) { return other instanceof ${name}${equality}; }`
      : '',
    lacksMethod('hashCode') ? `public int hashCode() { return ${hash}; }` : '',
  ].join('\n');
  const hasConstructor = listDeclaredMethods(selfType, CONSTRUCTOR_NAME).some(
    ({ member: { parameters } }) =>
      parameters.length === names.length &&
      parameters.every(({ type }, index) => haveSameErasure(type, members.fields[index].type)),
  );
  const position = { start: syntax.name.start, end: syntax.name.start };
  return [
    ...parseSynthesized(definition, source),
    ...(hasConstructor ? [] : [createCanonicalConstructor(position, components, [])]),
  ];
}

/** A static constructor makes the first use of a class run its static initializers. */
function createInitializationTrigger(definition: TypeDefinition): MemberSyntax[] {
  const types = [definition, ...listInitializedSupertypes(definition)];
  if (definition.isLibrary || !types.some(hasStaticEffects)) return [];
  const span = { start: definition.syntax.name.start, end: definition.syntax.name.start };
  // A class with initializers of its own already begins them with those of its supertypes.
  const method = createCanonicalConstructor(
    span,
    [],
    [{ kind: 'custom', ...span, bind: bindSupertypeInitialization }],
  );
  return [
    {
      ...method,
      name: { ...method.name, text: STATIC_CONSTRUCTOR_NAME },
      modifiers: new Set(['static']),
    },
  ];
}

/** The members that Java declares implicitly for enums and records. */
export function synthesizeMembers(
  _compilation: Compilation,
  definition: TypeDefinition,
): MemberSyntax[] {
  const { components } = definition.syntax as JavaClass;
  return [
    ...(definition.modifiers.has('enum')
      ? parseSynthesized(definition, writeEnumMembers(definition))
      : []),
    ...(components ? synthesizeRecordMembers(definition, components) : []),
    ...createInitializationTrigger(definition),
  ];
}
