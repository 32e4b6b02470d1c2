import type { Type } from '../model/types';
import type { ArrayStorage, Member, Expression, Place } from '../../ir/nodes';
import { getArrayStorage } from '../model/operands';
import type { Context } from '../model/Compilation';
import type { ClassSymbol, FieldSymbol } from '../model/symbols';
import { failUnsupported } from '../model/Compilation';
import { formatType, findArrayLength, createArrayType, UNSIGNED_CHAR } from '../model/types';
import {
  callLibrary,
  readField,
  createConstant,
  readElement,
  callExternal,
  createAssignment,
} from '../../ir/builders';
import { getUnionLayout } from '../model/layout';
import { addSymbol } from './declare';
import { wrapBitField } from '../expressions/numbers';

// A union has one field, an array of bytes. Each member is a typed view of it, so that reading a
// member other than the last written one gives what it gives in g++.

function getElementStorage(type: Type): ArrayStorage {
  const element = type.kind === 'array' ? type.target : type;
  return getArrayStorage(element.kind === 'enum' ? element.symbol.underlyingType : element);
}

/** Replaces the declared fields of the union `symbol` with its bytes. */
export function overlayUnionMembers(context: Context, symbol: ClassSymbol): void {
  const members = symbol.fields;
  // An address has no bytes that a program could rely on, so a pointer keeps a field of its own.
  const pointers = members.filter(({ type }) => type.kind === 'pointer');
  const bytes: Member = {};
  for (const field of members.filter((member) => !pointers.includes(member))) {
    const { type, name, node, bitWidth } = field;
    const storage = getElementStorage(type);
    if (node) context.compilation.moveSite(node.token);
    if (storage === 'any' || bitWidth || node?.initializer)
      failUnsupported(
        context,
        `union { ${formatType(type)} ${name}${node?.initializer ? ' = …' : ''}; }`,
      );
    const length = type.kind === 'array' ? findArrayLength(type) : 1;
    field.readFrom = (object) => {
      const view = callLibrary(
        'viewUnionBytes',
        readField(object, bytes),
        createConstant(storage),
        createConstant(length),
      );
      return type.kind === 'array' ? view : readElement(view, createConstant(0));
    };
  }
  symbol.unionMembers = members;
  const type = createArrayType(
    UNSIGNED_CHAR,
    createConstant(getUnionLayout(context, members).size),
  );
  symbol.fields = [
    {
      kind: 'field',
      name: '(bytes)',
      type,
      member: bytes,
      membership: { owner: symbol, access: 'public' },
    },
    ...pointers,
  ];
}

/** Makes the members of the anonymous union `holder` members of its class. */
export function exposeUnionMembers(context: Context, holder: FieldSymbol): void {
  for (const field of (holder.type.kind === 'class' && holder.type.symbol.unionMembers) || [])
    addSymbol(context, field.name, {
      ...field,
      membership: holder.membership,
      readFrom: (object) => readMember(readField(object, holder.member), field),
    });
}

export function readMember(object: Expression, field: FieldSymbol): Expression {
  return field.readFrom?.(object) ?? readField(object, field.member);
}

/** Stores the first value of a field or of a union's member. */
export function storeMember(object: Expression, field: FieldSymbol, value: Expression): Expression {
  const { type, readFrom, bitWidth } = field;
  const target = readMember(object, field);
  return readFrom && type.kind === 'array'
    ? callExternal(target, 'set', value)
    : createAssignment(target as Place, wrapBitField(value, type, bitWidth));
}

/** Tests whether `field`, the bytes of a union or an anonymous union, holds the union member `member`. */
export function isStoredIn(member: FieldSymbol, { type, membership }: FieldSymbol): boolean {
  const members =
    type.kind === 'class'
      ? type.symbol.unionMembers
      : type.kind === 'array'
        ? membership.owner.unionMembers
        : [];
  return !!members?.some(({ node }) => node === member.node);
}
