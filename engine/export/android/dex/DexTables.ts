import {
  type DexClass,
  type FieldReference,
  listInstructions,
  type MethodReference,
} from './dexModel';

/** A DEX identifier table: unique items in the order of their keys. */
class SortedTable<Item> {
  readonly items: Item[];
  private readonly keys: string[];

  constructor(
    items: Item[],
    private readonly getKey: (item: Item) => string,
  ) {
    const itemsByKey = new Map(items.map((item) => [getKey(item), item]));
    this.keys = [...itemsByKey.keys()].sort();
    this.items = this.keys.map((key) => itemsByKey.get(key) as Item);
  }

  getIndex(item: Item): number {
    return this.keys.indexOf(this.getKey(item));
  }
}

// The format sorts each table by the indices of its parts. Indices follow string order, so joining
// the parts with the lowest character gives the same order.
const joinKey = (...parts: string[]) => parts.join('\0');
const getPrototypeKey = (method: MethodReference) =>
  joinKey(method.returnType, ...method.parameterTypes);

/** Returns the short form of a prototype: one letter for the return type and for each parameter. */
export function getShortDescriptor(method: MethodReference): string {
  return [method.returnType, ...method.parameterTypes].map((type) => type[0]).join('');
}

/** The five identifier tables of everything that `classes` declare or refer to. */
export class DexTables {
  readonly strings: SortedTable<string>;
  readonly types: SortedTable<string>;
  readonly prototypes: SortedTable<MethodReference>;
  readonly fields: SortedTable<FieldReference>;
  readonly methods: SortedTable<MethodReference>;

  constructor(classes: DexClass[]) {
    const definedMethods = classes.flatMap((dexClass) => dexClass.methods);
    const references = definedMethods
      .flatMap(listInstructions)
      .flat()
      .filter((unit) => typeof unit !== 'number');
    const fields = [
      ...classes.flatMap((dexClass) => dexClass.fields),
      ...references.flatMap((unit) => ('field' in unit ? [unit.field] : [])),
    ];
    const methods = [
      ...definedMethods.map((method) => method.reference),
      ...references.flatMap((unit) => ('method' in unit ? [unit.method] : [])),
    ];
    const types = [
      ...classes.flatMap((dexClass) => [
        dexClass.type,
        dexClass.superType,
        ...dexClass.interfaceTypes,
      ]),
      ...fields.flatMap((field) => [field.classType, field.type]),
      ...methods.flatMap((method) => [
        method.classType,
        method.returnType,
        ...method.parameterTypes,
      ]),
      ...definedMethods.flatMap(({ tryBlock }) => (tryBlock ? [tryBlock.exceptionType] : [])),
      ...references.flatMap((unit) => ('type' in unit ? [unit.type] : [])),
    ];
    const strings = [
      ...types,
      ...fields.map((field) => field.name),
      ...methods.flatMap((method) => [method.name, getShortDescriptor(method)]),
      ...references.flatMap((unit) => ('string' in unit ? [unit.string] : [])),
    ];

    this.strings = new SortedTable(strings, joinKey);
    this.types = new SortedTable(types, joinKey);
    this.prototypes = new SortedTable(methods, getPrototypeKey);
    this.fields = new SortedTable(fields, (field) =>
      joinKey(field.classType, field.name, field.type),
    );
    this.methods = new SortedTable(methods, (method) =>
      joinKey(method.classType, method.name, getPrototypeKey(method)),
    );
  }
}
