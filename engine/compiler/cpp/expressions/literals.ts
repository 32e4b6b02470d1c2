import {
  callLibrary,
  createAssignment,
  createConstant,
  evaluate,
  NULL,
  readVariable,
} from '../../ir/builders';
import type { IntegerType } from '../../ir/numericTypes';
import { isInRange, wrapInteger } from '../../ir/numericTypes';
import type { Context } from '../model/Compilation';
import { fail } from '../model/Compilation';
import type { Operand } from '../model/operands';
import { createLvalue, createValue } from '../model/operands';
import {
  BOOL,
  CHAR,
  createArrayType,
  DOUBLE,
  FLOAT,
  INT,
  LONG,
  LONG_DOUBLE,
  LONG_LONG,
  NULLPTR,
  setConst,
  SIZE,
  UNSIGNED,
  UNSIGNED_LONG_LONG,
} from '../model/types';
import { parseFloatLiteral, parseIntegerLiteral } from '../syntax/numberLiterals';
import type { CppToken } from '../syntax/tokens';
import { createLongDoubleConstant } from './longDoubles';
import { parseLongDouble } from '../library/longDoubles';
import type { Variable } from '../../ir/nodes';

function bindNumber(context: Context, text: string): Operand {
  const integer = parseIntegerLiteral(text);
  if (integer) {
    const { value, suffix, isDecimal } = integer;
    const longCount = suffix.replace('u', '').length;
    const candidates = [INT, UNSIGNED, LONG, SIZE, LONG_LONG, UNSIGNED_LONG_LONG]
      .slice(2 * longCount)
      .filter(({ numeric }) =>
        numeric[0] === 'u' ? suffix.includes('u') || !isDecimal : !suffix.includes('u'),
      );
    const type =
      [...candidates, UNSIGNED_LONG_LONG].find(({ numeric }) =>
        isInRange(value, numeric as IntegerType),
      ) ?? fail(context, 'invalidNumber', { text });
    return {
      ...createValue(type, createConstant(wrapInteger(value, type.numeric as IntegerType))),
      isLiteral: true,
    };
  }
  const { value, suffix } = parseFloatLiteral(text) ?? fail(context, 'invalidNumber', { text });
  if (suffix === 'l')
    return createValue(
      LONG_DOUBLE,
      createLongDoubleConstant(parseLongDouble(text.replace(/'|l$/gi, ''))),
    );
  return suffix === 'f'
    ? createValue(FLOAT, createConstant(Math.fround(value)))
    : createValue(DOUBLE, createConstant(value));
}

/** Each distinct text is one global array. */
export function bindStringLiteral({ compilation }: Context, text: string): Operand {
  let array = compilation.stringLiterals.get(text);
  if (!array) {
    const variable: Variable = { storage: 'global' };
    const place = readVariable(variable);
    const value = callLibrary('createStringLiteral', createConstant(text));
    compilation.literalInitializers.push(evaluate(createAssignment(place, value)));
    compilation.stringLiterals.set(text, (array = place));
    compilation.constantInitializers.set(variable, value);
  }
  return {
    ...createLvalue(createArrayType(setConst(CHAR, true), createConstant(text.length + 1)), array),
    isLiteral: true,
  };
}

export function bindLiteral(context: Context, { kind, text }: CppToken): Operand {
  if (kind === 'number') return bindNumber(context, text);
  if (kind === 'string') return bindStringLiteral(context, text);
  if (kind === 'keyword')
    return text === 'nullptr'
      ? createValue(NULLPTR, NULL)
      : createValue(BOOL, createConstant(text === 'true'));
  if (text.length !== 1) fail(context, 'invalidCharacter');
  const code = (text.charCodeAt(0) << 24) >> 24;
  return createValue(CHAR, createConstant(code));
}
