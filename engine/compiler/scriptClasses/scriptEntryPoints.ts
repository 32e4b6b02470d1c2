import type { ValueType } from '../../catalog/gameplayDeclarations';
import type { SharedSignature } from '../languageFrontEnd';
import type { Expression, IrFunction } from '../ir/nodes';
import { createExpressionFunction, captureValue, createSequence } from '../ir/builders';

/** Chooses the script class of each file: the one that is named like the file, or else the first. */
export function selectScriptClasses<Class extends { name: string }>(
  candidates: readonly Class[],
  listPaths: (candidate: Class) => string[],
): Map<string, Class> {
  const classesByPath = new Map<string, Class>();
  for (const candidate of candidates)
    for (const path of listPaths(candidate))
      if (!classesByPath.has(path) || `/${path}`.includes(`/${candidate.name}.`))
        classesByPath.set(path, candidate);
  return classesByPath;
}

/** A handler may leave out trailing parameters of its event. Null is a type that the runtime lacks. */
export function acceptsPayload(
  handlerTypes: readonly (ValueType | null)[],
  eventTypes: readonly (ValueType | null)[],
): boolean {
  return handlerTypes.every((type, index) => type !== null && type === eventTypes[index]);
}

/** Returns how blocks call a function, or null if it has a type that they lack, which null stands for. */
export function findSharedSignature(
  name: string,
  parameters: readonly { name: string; type: ValueType | null }[],
  returns: ValueType | 'void' | null,
): SharedSignature | null {
  const known = parameters.flatMap(({ name, type }) => (type ? [{ name, type }] : []));
  if (!returns || known.length < parameters.length) return null;
  return { name, parameters: known, returns: returns === 'void' ? null : returns };
}

/** Builds `IrScript.create`. `construct` gives the script, and `applyFields` sets its inspector fields. */
export function createScriptFactory(
  construct: Expression,
  applyFields: (script: Expression, element: Expression, fieldValues: Expression) => Expression[],
): IrFunction {
  return createExpressionFunction(2, (element, fieldValues) => {
    const effects: Expression[] = [];
    const script = captureValue(construct, effects);
    return createSequence([...effects, ...applyFields(script, element, fieldValues)], script);
  });
}
