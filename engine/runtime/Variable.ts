import type { VariableSlot } from '../compiler/programInterface';
import type { VariableRecord, VariableType, VariableValue } from '../project/records/variable';

/** Text that is not a number counts as 0. */
export function convertToNumber(value: unknown): number {
  return Number(value) || 0;
}

export function convertToBoolean(value: unknown): boolean {
  return typeof value === 'string'
    ? !['', '0', 'false'].includes(value.toLowerCase())
    : Boolean(value);
}

/** Hides binary rounding error: 0.1 + 0.2 shows as 0.3. */
export function convertToText(value: unknown): string {
  if (Array.isArray(value)) return value.map(convertToText).join(', ');
  return typeof value === 'number' && !Number.isInteger(value)
    ? String(Number(value.toPrecision(12)))
    : String(value ?? '');
}

const CONVERTERS: Record<VariableType, (value: unknown) => VariableValue> = {
  number: convertToNumber,
  text: convertToText,
  bool: convertToBoolean,
  list: (value) => (Array.isArray(value) ? [...value] : [value]),
};

/** The live value of a variable record. */
export class Variable implements VariableSlot {
  value: VariableValue;

  constructor(readonly record: VariableRecord) {
    this.value = CONVERTERS[record.type](record.initial);
  }

  /** Converts `value` to the variable's type. A list is copied. */
  assign(value: unknown): void {
    this.value = CONVERTERS[this.record.type](value);
  }

  getNumber(): number {
    return convertToNumber(this.value);
  }

  add(amount: number): void {
    this.assign(this.getNumber() + amount);
  }
}

export function findVariableIn(
  variables: readonly Variable[],
  idOrName: string,
): Variable | undefined {
  for (let index = 0; index < variables.length; index += 1) {
    const { id, name } = variables[index].record;
    if (id === idOrName || name === idOrName) return variables[index];
  }
  return undefined;
}
