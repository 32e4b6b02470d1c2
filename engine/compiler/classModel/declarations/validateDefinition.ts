import type { Compilation } from '../Compilation';
import { getDisplayName } from '../symbols/formatSymbols';
import type { MemberSymbol, MethodSymbol } from '../symbols/members';
import { findImplementation, findOverriddenMethod, haveSameSignature } from '../symbols/overrides';
import type { TypeDefinition } from '../symbols/TypeDefinition';
import { isSubtype, listNamedSupertypes } from '../symbols/typeRelations';
import type { NamedType } from '../symbols/types';
import { getSubstitution, isObjectStruct, isReferenceType, substituteType } from '../symbols/types';

function conflictsWith(member: MemberSymbol, earlier: MemberSymbol): boolean {
  if (member.kind !== earlier.kind && member.owner.dialect.separatesMethodNames) return false;
  if (member.kind === 'method' && earlier.kind === 'method') {
    const owner = member.owner.selfType;
    const isConversion = /^operator (im|ex)plicit$/.test(member.name);
    return (
      member.explicitInterface === earlier.explicitInterface &&
      (!isConversion || member.returnType === earlier.returnType) &&
      haveSameSignature({ member, owner }, { member: earlier, owner })
    );
  }
  return !(
    member.kind === 'property' &&
    (member.parameters.length > 0 || member.syntax.explicitInterface)
  );
}

function validateMethod(compilation: Compilation, method: MethodSymbol): void {
  const { syntax, owner, context } = method;
  const name = getDisplayName(method);
  const needsBody =
    !method.isAbstract &&
    !method.backingField &&
    owner.category !== 'delegate' &&
    !syntax.modifiers.has('extern');
  if (needsBody && !syntax.body)
    compilation.reportError(context.file, syntax.name, 'missingBody', { name });
  if (method.isAbstract && (syntax.body || !owner.isAbstract || method.isStatic)) {
    compilation.reportError(context.file, syntax.name, 'invalidModifier', {
      modifier: method.isStatic ? 'static abstract' : 'abstract',
    });
  }
  if (!syntax.modifiers.has('override')) return;
  const overridden = findOverriddenMethod(method);
  const hasCompatibleResult =
    !overridden ||
    overridden.returnType.isOpen ||
    isSubtype(compilation, method.returnType, overridden.returnType);
  if (
    !overridden ||
    overridden.syntax.modifiers.has('sealed') ||
    method.isStatic ||
    !hasCompatibleResult
  ) {
    compilation.reportError(context.file, syntax.name, 'nothingToOverride', { name });
  }
}

function validateImplementations(compilation: Compilation, definition: TypeDefinition): void {
  const { selfType, context, syntax } = definition;
  const supertypes = listNamedSupertypes(selfType);
  for (const owner of supertypes) {
    const isSharedSlot = (other: NamedType) =>
      other !== owner &&
      other.definition === owner.definition &&
      owner.definition.typeParameters.every(
        ({ variance }, index) =>
          variance !== null &&
          isReferenceType(owner.typeArguments[index]) &&
          isReferenceType(other.typeArguments[index]),
      );
    const twin = supertypes.find(isSharedSlot);
    if (twin)
      compilation.reportError(context.file, syntax.name, 'unsupportedConstruct', {
        construct: [owner, twin].map((type) => compilation.formatType(type)).join(', '),
      });
    if (definition.isAbstract) continue;
    for (const member of owner.definition.members.all) {
      if (
        member.kind !== 'method' ||
        !member.isAbstract ||
        !findImplementation(selfType, { member, owner })?.member.isAbstract
      )
        continue;
      compilation.reportError(context.file, syntax.name, 'missingImplementation', {
        type: definition.name,
        name: `${compilation.formatType(owner)}.${getDisplayName(member)}`,
      });
    }
  }
}

function containsItself(definition: TypeDefinition): boolean {
  const contained = new Set([definition.selfType]);
  for (const type of contained) {
    for (const field of type.definition.members.fields) {
      const fieldType = substituteType(field.type, getSubstitution(type));
      if (field.isStatic || fieldType.kind !== 'named' || !isObjectStruct(fieldType)) continue;
      if (fieldType.definition === definition) return true;
      contained.add(fieldType);
    }
  }
  return false;
}

/** Reports what is wrong with the declarations of a creator's type, apart from their bodies. */
export function validateDefinition(compilation: Compilation, definition: TypeDefinition): void {
  const { members, context, syntax } = definition;
  for (const namesakes of members.byName.values()) {
    namesakes.forEach((member, index) => {
      if (namesakes.slice(0, index).some((earlier) => conflictsWith(member, earlier))) {
        compilation.reportError(member.context.file, member.head.name, 'duplicateName', {
          name: getDisplayName(member),
        });
      }
    });
  }
  for (const member of members.all) {
    const {
      head,
      context: { file },
    } = member;
    if (head.modifiers.has('extern') && !definition.isLibrary)
      compilation.reportError(file, head.name, 'unsupportedConstruct', { construct: 'extern' });
    if (definition.modifiers.has('static') && !member.isStatic)
      compilation.reportError(file, head.name, 'instanceRequired', {
        name: getDisplayName(member),
      });
    if (member.kind === 'method') validateMethod(compilation, member);
  }
  validateImplementations(compilation, definition);
  compilation.dialect.rules?.validateDefinition(compilation, definition);
  if (definition.category === 'struct' && containsItself(definition)) {
    compilation.reportError(context.file, syntax.name, 'circularDefinition', {
      name: definition.name,
    });
  }
}
