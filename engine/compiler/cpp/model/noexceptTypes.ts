import type { FunctionTypeNode, VariableNode } from '../syntax/syntaxTree';
import { isPreludeToken } from '../syntax/tokens';
import type { Context } from './Compilation';
import { failUnsupported } from './Compilation';
import type { PackSymbol, Scope, TemplateArgument, TemplateSymbol } from './symbols';
import type { Type } from './types';

// A type's key omits `noexcept`. Storing and calling such a function is unaffected, so only a
// comparison of types is rejected, and only if the program has its key with and without `noexcept`.

/** The library's templates whose result depends on whether two of the argument types are equal. */
const COMPARING_TEMPLATE =
  /^(is_same|is_base_of|is_convertible|is_constructible|is_assignable|is_invocable(_r)?|variant)(_v)?$/;

/** Records a function `type` by the exception specification of the node that declares it. */
export function recordFunctionType(
  { compilation }: Context,
  { qualifiers }: FunctionTypeNode,
  type: Type,
): void {
  const isNoexcept = qualifiers.has('noexcept') || qualifiers.has('throw');
  (isNoexcept ? compilation.noexceptKeys : compilation.throwingKeys).add(type.key);
}

/** Records that the program's behavior depends on the identity of the type with `key`. */
export function recordTypeComparison({ compilation }: Context, key: string): void {
  if (key.includes('(') && !compilation.comparedKeys.has(key))
    compilation.comparedKeys.set(key, compilation.site);
}

export function isComparingTemplate({ node, specializations }: TemplateSymbol): boolean {
  return isPreludeToken(node.token)
    ? COMPARING_TEMPLATE.test(node.token.text)
    : specializations.length > 0;
}

/** Records a comparison of each type among the template arguments `values`. */
export function recordArgumentComparison(
  context: Context,
  values: Iterable<TemplateArgument | PackSymbol>,
): void {
  for (const value of values)
    if (value.kind === 'pack') recordArgumentComparison(context, value.items);
    else if (value.kind === 'type') recordTypeComparison(context, value.getType().key);
}

/** Whether the copies of the static variable `node` in two instances of a template can differ. */
export function hasInstanceState(node: VariableNode): boolean {
  return !isPreludeToken(node.token) && !node.specifiers.has('constexpr');
}

/** Records a comparison of the arguments of each template instance around the static variable `node`. */
export function recordStaticVariable(context: Context, node: VariableNode): void {
  if (!hasInstanceState(node)) return;
  for (let scope: Scope | null = context.scope; scope; scope = scope.parent)
    recordArgumentComparison(
      context,
      scope.owner?.instanceOf?.arguments ?? scope.function?.instanceOf?.bindings.values() ?? [],
    );
}

/** Runs last, because a template instance can be bound before the `noexcept` type that shares it. */
export function checkTypeComparisons(context: Context): void {
  const { compilation } = context;
  const ambiguousKeys = [...compilation.noexceptKeys].filter((key) =>
    compilation.throwingKeys.has(key),
  );
  for (const [comparedKey, site] of compilation.comparedKeys)
    if (ambiguousKeys.some((key) => comparedKey.includes(key))) {
      compilation.site = site;
      failUnsupported(context, 'A comparison of types that can differ by noexcept');
    }
}
