import type { Context } from '../model/Compilation';
import { fail } from '../model/Compilation';
import type { ClassSymbol, FunctionSymbol } from '../model/symbols';
import { createFunctionSymbol } from '../model/symbols';
import type { Type } from '../model/types';
import { createReferenceType, removeReference, setConst, VOID } from '../model/types';
import type { FunctionNode, TypeNode } from '../syntax/syntaxTree';
import { createName } from '../syntax/syntaxTree';
import { addFunction, getSignature } from './functions';

function addDefaultedMember(
  context: Context,
  owner: ClassSymbol,
  name: string,
  parameters: Type[],
  isDeleted = false,
): FunctionSymbol {
  // The token of a creator's class keeps the library's calling convention from applying.
  const token = owner.node?.token ?? context.compilation.site;
  const placeholder: TypeNode = { kind: 'builtinType', name: 'void' };
  const specifiers = new Set([
    isDeleted ? 'delete' : 'default',
    'implicit',
    ...(name === owner.name ? ['constructor'] : []),
  ]);
  const type: FunctionNode['type'] = {
    kind: 'functionType',
    target: placeholder,
    parameters: parameters.map(() => ({ name: null, type: placeholder })),
    qualifiers: new Set(['noexcept']),
  };
  const node: FunctionNode = {
    kind: 'function',
    token,
    name: createName(token, name),
    type,
    specifiers,
    memberInitializers: [],
    body: null,
    returnedValues: [],
  };
  const symbol = createFunctionSymbol(node, owner.scope, { owner, access: 'public' });
  symbol.signature = {
    parameters,
    defaultValues: [],
    counts: parameters.map(() => 1),
    returns: name === 'operator=' ? createReferenceType(owner.type) : VOID,
  };
  addFunction({ ...context, scope: owner.scope }, symbol);
  return symbol;
}

export function mentionsName(node: TypeNode, name: string): boolean {
  return 'target' in node
    ? mentionsName(node.target, name)
    : node.kind === 'namedType' && node.name.last.text === name;
}

/** Tells whether a constructor or `operator=` is the one that copies or moves. */
export function classifyTransfer(context: Context, symbol: FunctionSymbol): 'copy' | 'move' | null {
  const owner = symbol.membership?.owner;
  const [first, second] = symbol.node.type.parameters;
  if (!owner || symbol.template || !first || (second && !second.defaultValue)) return null;
  if (!symbol.signature && !mentionsName(first.type, owner.name)) return null;
  const [type] = getSignature(context, symbol).parameters;
  if (removeReference(type).key !== owner.type.key) return null;
  return type.kind === 'reference' && type.isRvalue ? 'move' : 'copy';
}

export function declareSpecialMembers(context: Context, owner: ClassSymbol): void {
  const listTransfers = (name: string) =>
    owner.methods
      .filter((method) => method.name === name)
      .map((method) => classifyTransfer(context, method));
  const [constructors, assignments] = [listTransfers('(constructor)'), listTransfers('operator=')];
  const hasMove = constructors.includes('move') || assignments.includes('move');
  const hasCopy = constructors.includes('copy') || assignments.includes('copy');
  const hasDestructor = owner.scope.symbols.has('~');
  const source = createReferenceType(setConst(owner.type, true));
  if (owner.constructors.every(({ inherited }) => inherited))
    addDefaultedMember(context, owner, owner.name, []);
  if (!constructors.includes('copy'))
    addDefaultedMember(context, owner, owner.name, [source], hasMove);
  if (!assignments.includes('copy'))
    addDefaultedMember(context, owner, 'operator=', [source], hasMove);
  if (!hasMove && !hasCopy && !hasDestructor)
    for (const name of [owner.name, 'operator='])
      addDefaultedMember(context, owner, name, [createReferenceType(owner.type, true)]);
  if (!hasDestructor) addDefaultedMember(context, owner, '~', []);
}

/** Implements `using Base::Base`. Constructor templates are not inherited. */
export function inheritConstructors(
  context: Context,
  owner: ClassSymbol,
  base: ClassSymbol | undefined,
): void {
  if (!base || !owner.bases.some(({ symbol }) => symbol === base))
    fail(context, 'invalidBaseType', { type: base?.name ?? '' });
  for (const inherited of base.constructors) {
    if (inherited.template || classifyTransfer(context, inherited)) continue;
    const { parameters, defaultValues } = getSignature(context, inherited);
    for (let count = parameters.length; count > 0; count--) {
      addDefaultedMember(context, owner, owner.name, parameters.slice(0, count)).inherited =
        inherited;
      if (!defaultValues[count - 1]) break;
    }
  }
}
