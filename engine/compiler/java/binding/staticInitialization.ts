import type { Binder } from '../../classModel/binding/Binder';
import type { TypeDefinition } from '../../classModel/symbols/TypeDefinition';
import { listNamedSupertypes } from '../../classModel/symbols/typeRelations';
import { createAssignment, evaluate, FALSE, readVariable, TRUE } from '../../ir/builders';
import type { Statement, Variable } from '../../ir/nodes';
import { getFileIndex, hasConstantForm } from '../syntax/javaNodes';

const initializationFlags = new WeakMap<TypeDefinition, Variable>();

/** Whether it matters when the static initializers of `definition` run. */
export function hasStaticEffects({ syntax }: TypeDefinition): boolean {
  return syntax.members.some(
    (member) =>
      member.kind === 'field' &&
      member.modifiers.has('static') &&
      member.initializer &&
      (member.block
        ? member.block.kind === 'block'
        : !hasConstantForm(member.initializer, member.modifiers.has('readonly'))),
  );
}

/** Lists the creator's types that are initialized before a class: its base classes, and interfaces with default methods. */
export function listInitializedSupertypes(definition: TypeDefinition): TypeDefinition[] {
  if (definition.isLibrary || definition.category === 'interface') return [];
  const hasDefaultMethod = ({ syntax }: TypeDefinition) =>
    syntax.members.some(({ modifiers }) => modifiers.has('default'));
  return listNamedSupertypes(definition.selfType)
    .slice(1)
    .map((type) => type.definition)
    .filter((other) => !other.isLibrary && (other.category === 'class' || hasDefaultMethod(other)));
}

/** The variable that is true while `definition` initializes its supertypes, if an `assert` can observe that. */
export function findSupertypeInitializationFlag(definition: TypeDefinition): Variable | null {
  const { hasAssertion } = getFileIndex(definition.declarations[0].context.file);
  if (!hasAssertion || !listInitializedSupertypes(definition).some(hasStaticEffects)) return null;
  const flag = initializationFlags.get(definition) ?? { storage: 'global', initialValue: false };
  initializationFlags.set(definition, flag);
  return flag;
}

export function bindSupertypeInitialization({ enclosingType, generator }: Binder): Statement[] {
  const statements = listInitializedSupertypes(enclosingType).flatMap(({ selfType }) => {
    const holder = generator.findStaticHolder(selfType);
    return holder ? [evaluate(holder)] : [];
  });
  const flag = findSupertypeInitializationFlag(enclosingType);
  if (!flag) return statements;
  return [
    evaluate(createAssignment(readVariable(flag), TRUE)),
    ...statements,
    evaluate(createAssignment(readVariable(flag), FALSE)),
  ];
}
