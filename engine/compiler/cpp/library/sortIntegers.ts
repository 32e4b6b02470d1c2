import { Pointer } from './pointers';
import { throwIndexOutOfRange } from '../../library/faults';

const DIGIT_BIT_COUNT = 11;
const DIGIT_MASK = 2 ** DIGIT_BIT_COUNT - 1;
/** Below this, the counters of a radix sort cost more than it saves. */
const MIN_RADIX_SORT_LENGTH = 512;

/** A radix sort of the distances from the smallest value, so that a narrow range takes fewer passes. */
function sortByDigits(values: Int32Array): Int32Array {
  let [minimum, maximum] = [values[0], values[0]];
  for (let index = 1; index < values.length; index++) {
    minimum = Math.min(minimum, values[index]);
    maximum = Math.max(maximum, values[index]);
  }
  let [source, target]: Int32Array[] = [values, new Int32Array(values.length)];
  for (let shift = 0; maximum - minimum >= 2 ** shift; shift += DIGIT_BIT_COUNT) {
    distributeByDigit(source, target, minimum, shift);
    [source, target] = [target, source];
  }
  return source;
}

function distributeByDigit(
  source: Int32Array,
  target: Int32Array,
  minimum: number,
  shift: number,
): void {
  const starts = new Int32Array(DIGIT_MASK + 2);
  for (let index = 0; index < source.length; index++)
    starts[(((source[index] - minimum) >>> shift) & DIGIT_MASK) + 1]++;
  for (let digit = 1; digit <= DIGIT_MASK; digit++) starts[digit] += starts[digit - 1];
  for (let index = 0; index < source.length; index++)
    target[starts[((source[index] - minimum) >>> shift) & DIGIT_MASK]++] = source[index];
}

export function sortIntegers(
  { container, key }: Pointer<number>,
  count: number,
  isDescending: boolean,
): void {
  if (key < 0 || key + count > container.length)
    throwIndexOutOfRange(key < 0 ? key : container.length, container.length);
  const values = new Int32Array(count);
  for (let index = 0; index < count; index++) values[index] = container[key + index];
  const sorted = count < MIN_RADIX_SORT_LENGTH ? values.sort() : sortByDigits(values);
  for (let index = 0; index < count; index++)
    container[key + index] = sorted[isDescending ? count - 1 - index : index];
}
