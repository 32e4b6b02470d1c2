import { completeClass } from '../declarations/classes';
import { AUTO_NAME } from '../declarations/resolveType';
import { findFunctionType } from '../expressions/functionValues';
import { createConstant } from '../../ir/builders';
import type { Context } from '../model/Compilation';
import { findName, findTemplate } from '../model/lookup';
import type { Operand } from '../model/operands';
import { createValue } from '../model/operands';
import type {
  PackSymbol,
  TemplateArgument,
  TemplateBindings,
  TemplateSymbol,
  NameSymbol,
} from '../model/symbols';
import { createTypeSymbol, createValueSymbol } from '../model/symbols';
import type { Type } from '../model/types';
import { createReferenceType, decayType, findArrayLength, INT, setConst } from '../model/types';
import type {
  Name,
  ParameterNode,
  TemplateArgumentNode,
  TemplateParameterNode,
  TypeNode,
} from '../syntax/syntaxTree';
import { isQualified, isTypeNode } from '../syntax/syntaxTree';
import { getArgumentKey, createTemplateType, getBindings, completeBindings } from './instantiation';
import { isPreludeToken } from '../syntax/tokens';

export function listParameterPatterns(
  parameters: readonly ParameterNode[],
  token: Name['last']['token'],
): TemplateArgumentNode[] {
  return parameters.map(({ type, packNames }) =>
    packNames ? { kind: 'expansion', token, pattern: type, names: packNames } : type,
  );
}

/**
 * Deduces template arguments by matching written types against actual ones. It ignores the parts
 * that name no parameter, so the caller substitutes the result and checks it.
 */
export class Deduction {
  private readonly names: Set<string>;

  /** The parameters that `bindings` already holds were given explicitly. */
  constructor(
    private readonly context: Context,
    private readonly parameters: readonly TemplateParameterNode[],
    readonly bindings: TemplateBindings = new Map(),
  ) {
    this.names = new Set(parameters.map(({ name }) => name).filter((name) => !bindings.has(name)));
  }

  /** Matches a function's parameters against the arguments of a call. */
  matchCall(parameters: readonly ParameterNode[], operands: readonly Operand[]): boolean {
    return parameters.every(({ type, packNames }, index) => {
      if (packNames)
        return this.matchPack(packNames, operands.slice(index), (operand) =>
          this.matchOperand(type, operand),
        );
      return index >= operands.length || this.matchOperand(type, operands[index]);
    });
  }

  matchOperand(pattern: TypeNode, operand: Operand): boolean {
    if (!this.isDependent(pattern)) return true;
    const isReference =
      pattern.kind === 'lvalueReferenceType' || pattern.kind === 'rvalueReferenceType';
    const target = isReference ? pattern.target : pattern;
    if (operand.type.kind === 'list') return this.matchList(target, operand.type.items);
    const type =
      operand.type.kind === 'overloads'
        ? findFunctionType(this.context, operand.type)
        : operand.type;
    if (!type) return true;
    if (!isReference)
      return this.matchType(
        pattern.kind === 'arrayType'
          ? { kind: 'pointerType', target: pattern.target }
          : pattern.kind === 'functionType'
            ? { kind: 'pointerType', target: pattern }
            : pattern,
        decayType(type),
      );
    const isForwarding =
      pattern.kind === 'rvalueReferenceType' && this.findParameterName(target) !== null;
    const isLvalue = operand.category === 'lvalue' || type.kind === 'function';
    return this.matchType(target, isForwarding && isLvalue ? createReferenceType(type) : type);
  }

  matchArguments(
    patterns: readonly TemplateArgumentNode[],
    values: readonly TemplateArgument[],
  ): boolean {
    return patterns.every((pattern, index) => {
      if (pattern.kind === 'expansion')
        return this.matchPack(pattern.names, values.slice(index), (value) =>
          this.matchArgument(pattern.pattern, value),
        );
      return index < values.length && this.matchArgument(pattern, values[index]);
    });
  }

  matchType(pattern: TypeNode, type: Type): boolean {
    const name = this.findParameterName(pattern);
    if (name !== null) return this.bind(name, createTypeSymbol(type));
    if (!this.isDependent(pattern)) return true;
    switch (pattern.kind) {
      case 'constType':
        return this.matchType(pattern.target, setConst(type, false));
      case 'pointerType':
        return type.kind === 'pointer' && this.matchType(pattern.target, type.target);
      case 'lvalueReferenceType':
      case 'rvalueReferenceType':
        return type.kind === 'reference' && this.matchType(pattern.target, type.target);
      case 'arrayType': {
        if (type.kind !== 'array' || !this.matchType(pattern.target, type.target)) return false;
        const length = findArrayLength(type);
        return (
          !pattern.length ||
          (length !== null &&
            this.matchArgument(
              pattern.length,
              createValueSymbol(createValue(INT, createConstant(length))),
            ))
        );
      }
      case 'functionType':
        return (
          type.kind === 'function' &&
          this.matchType(pattern.target, type.returns) &&
          this.matchArguments(
            listParameterPatterns(pattern.parameters, this.context.compilation.site),
            type.parameters.map((parameter) => createTypeSymbol(parameter)),
          )
        );
      default:
        return pattern.kind !== 'namedType' || this.matchTemplateId(pattern.name, type);
    }
  }

  private matchList(pattern: TypeNode, items: readonly Operand[]): boolean {
    if (pattern.kind === 'constType') return this.matchList(pattern.target, items);
    const isInitializerList =
      pattern.kind === 'namedType' && pattern.name.last.text === 'initializer_list';
    const element = isInitializerList ? pattern.name.last.templateArguments?.[0] : undefined;
    return (
      !element || !isTypeNode(element) || items.every((item) => this.matchOperand(element, item))
    );
  }

  private matchArgument(pattern: TemplateArgumentNode, value: TemplateArgument): boolean {
    const name = this.findParameterName(pattern);
    if (name !== null) return this.bind(name, value);
    return (
      !isTypeNode(pattern) || (value.kind === 'type' && this.matchType(pattern, value.getType()))
    );
  }

  private matchTemplateId(name: Name, type: Type): boolean {
    const patterns = name.last.templateArguments ?? [];
    if (!isQualified(name) && this.names.has(name.last.text)) {
      const instance = type.kind === 'class' ? type.symbol.instanceOf : undefined;
      return (
        !!instance &&
        this.bind(name.last.text, createTypeSymbol(createTemplateType(instance.template))) &&
        this.matchArguments(patterns, instance.arguments)
      );
    }
    const template = findTemplate(
      this.findExplicitArgument(name) ?? findName(this.context, name, true),
    );
    if (template?.node.kind === 'alias')
      return this.matchAlias(template, template.node.type, patterns, type);
    if (type.kind !== 'class' || !template) return false;
    if (
      type.symbol.instanceOf?.template !== template &&
      (type.symbol.node || type.symbol.instanceOf)
    )
      completeClass(this.context, type.symbol, true);
    const instance = [type.symbol, ...type.symbol.ancestors.keys()].find(
      ({ instanceOf }) => instanceOf?.template === template,
    )?.instanceOf;
    return !!instance && this.matchArguments(patterns, instance.arguments);
  }

  private findExplicitArgument(name: Name): NameSymbol | undefined {
    return isQualified(name) ? undefined : this.bindings.get(name.last.text);
  }

  private matchAlias(
    { scope, parameters, node }: TemplateSymbol,
    aliased: TypeNode,
    patterns: readonly TemplateArgumentNode[],
    type: Type,
  ): boolean {
    const inner = new Deduction({ ...this.context, scope }, parameters);
    if (!inner.matchType(aliased, type)) return false;
    // The library's `basic_string` and its like are aliases, whose arguments are always the defaults.
    const { text } = node.token;
    const bindings =
      isPreludeToken(node.token) && text.startsWith('basic_')
        ? getBindings(completeBindings(this.context, scope, text, parameters, inner.bindings))
        : inner.bindings;
    return patterns.every((pattern, index) => {
      const value = bindings.get(parameters[index]?.name);
      if (value?.kind === 'pack') return this.matchArguments(patterns.slice(index), value.items);
      return !value || this.matchArgument(pattern, value);
    });
  }

  private matchPack<Item>(
    names: readonly string[],
    items: readonly Item[],
    matchItem: (item: Item) => boolean,
  ): boolean {
    const packNames = this.parameters
      .filter(({ name, isPack }) => isPack && this.names.has(name) && names.includes(name))
      .map(({ name }) => name);
    const earlier = packNames.map((name) => this.bindings.get(name));
    const packs = packNames.map((): PackSymbol => ({ kind: 'pack', items: [] }));
    for (const item of items) {
      for (const name of packNames) this.bindings.delete(name);
      if (!matchItem(item) || !packNames.every((name) => this.bindings.has(name))) return false;
      packNames.forEach((name, index) =>
        packs[index].items.push(this.bindings.get(name) as TemplateArgument),
      );
    }
    packNames.forEach((name, index) => this.bindings.set(name, earlier[index] ?? packs[index]));
    return packNames.every((name, index) => this.bind(name, packs[index]));
  }

  private bind(name: string, value: TemplateArgument | PackSymbol): boolean {
    const existing = this.bindings.get(name);
    if (!existing) this.bindings.set(name, value);
    return !existing || getArgumentKey(existing) === getArgumentKey(value);
  }

  private findParameterName(node: TemplateArgumentNode): string | null {
    const isPlainName =
      (node.kind === 'namedType' || node.kind === 'name') &&
      !isQualified(node.name) &&
      !node.name.last.templateArguments;
    const name = node.kind === 'autoType' ? AUTO_NAME : isPlainName ? node.name.last.text : '';
    return this.names.has(name) ? name : null;
  }

  /** Tests whether `node` names a parameter in a position from which it can be deduced. */
  private isDependent(node: TemplateArgumentNode): boolean {
    if (this.findParameterName(node) !== null) return true;
    if (node.kind === 'expansion') return this.isDependent(node.pattern);
    if (node.kind === 'arrayType' && node.length && this.isDependent(node.length)) return true;
    if (node.kind === 'functionType' && node.parameters.some(({ type }) => this.isDependent(type)))
      return true;
    if ('target' in node) return this.isDependent(node.target);
    if (
      node.kind !== 'namedType' ||
      node.name.qualifiers.some(
        ({ text, templateArguments }) => templateArguments || this.names.has(text),
      )
    )
      return false;
    return (
      this.names.has(node.name.last.text) ||
      !!node.name.last.templateArguments?.some((argument) => this.isDependent(argument))
    );
  }
}
