import type { Expression, Member } from '../../ir/nodes';
import type {
  AttributeSyntax,
  DeclarationHead,
  ExpressionSyntax,
  Identifier,
  MethodSyntax,
  PassingMode,
  PropertySyntax,
} from '../syntaxTree';
import type { DeclarationContext, TypeDefinition } from './TypeDefinition';
import type { NamedType, Type, TypeParameter } from './types';

export type Accessibility = 'public' | 'internal' | 'protected' | 'private';

export interface MemberBase {
  name: string;
  owner: TypeDefinition;
  accessibility: Accessibility;
  isStatic: boolean;
  head: DeclarationHead;
  context: DeclarationContext;
}

export interface FieldSymbol extends MemberBase {
  kind: 'field';
  type: Type;
  isReadOnly: boolean;
  isConstant: boolean;
  initializer: ExpressionSyntax | null;
  member: Member;
  /** The value of a constant once it is evaluated. */
  constantValue?: Expression | 'evaluating';
}

export interface ParameterSymbol {
  name: Identifier;
  type: Type;
  mode: PassingMode;
  isVariadic: boolean;
  defaultValue: ExpressionSyntax | null;
}

export interface MethodSymbol extends MemberBase {
  kind: 'method';
  /** For an accessor, a method that is built from its property. */
  syntax: MethodSyntax;
  typeParameters: readonly TypeParameter[];
  parameters: ParameterSymbol[];
  returnType: Type;
  isAbstract: boolean;
  /** Whether calls are dispatched on the receiver's class. */
  isVirtual: boolean;
  explicitInterface: Type | null;
  /** Set on an accessor without a body, which reads or writes this field. */
  backingField?: FieldSymbol;
  /** The result of `findOverriddenMethod`. */
  overridden?: MethodSymbol | null;
}

export interface PropertySymbol extends MemberBase {
  kind: 'property';
  syntax: PropertySyntax;
  type: Type;
  parameters: ParameterSymbol[];
  getter: MethodSymbol | null;
  setter: MethodSymbol | null;
  backingField: FieldSymbol | null;
}

export type MemberSymbol = FieldSymbol | MethodSymbol | PropertySymbol;

/** A member as part of `owner`, whose type arguments apply to its signature. */
export interface MemberReference<Symbol = MemberSymbol> {
  member: Symbol;
  owner: NamedType;
}

/** The name under which an explicit interface implementation is stored, which no lookup uses. */
export function getExplicitName(name: string): string {
  return `explicit ${name}`;
}

export function findAttribute(
  head: { attributes?: AttributeSyntax[] },
  name: string,
): AttributeSyntax | undefined {
  return head.attributes?.find((attribute) => attribute.name === name);
}

/** The string that is the first argument of an attribute, such as `[Library("sqrt")]`. */
export function findAttributeText(
  head: { attributes?: AttributeSyntax[] },
  name: string,
): string | undefined {
  const argument = findAttribute(head, name)?.arguments[0];
  return argument?.kind === 'literal' && typeof argument.value === 'string'
    ? argument.value
    : undefined;
}

/** The JavaScript name of an `extern` member: that of its `Library` attribute, or its own. */
export function getExternalName(head: DeclarationHead): string {
  const { text } = head.name;
  return findAttributeText(head, 'Library') ?? text[0].toLowerCase() + text.slice(1);
}
