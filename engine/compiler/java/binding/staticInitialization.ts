import type { Binder } from '../../classModel/binding/Binder';
import type { TypeDefinition } from '../../classModel/symbols/TypeDefinition';
import { listNamedSupertypes } from '../../classModel/symbols/typeRelations';
import { evaluate } from '../../ir/builders';
import type { Statement } from '../../ir/nodes';
import { hasConstantForm } from '../syntax/javaNodes';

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

export function bindSupertypeInitialization({ enclosingType, generator }: Binder): Statement[] {
  return listInitializedSupertypes(enclosingType).flatMap(({ selfType }) => {
    const holder = generator.findStaticHolder(selfType);
    return holder ? [evaluate(holder)] : [];
  });
}
