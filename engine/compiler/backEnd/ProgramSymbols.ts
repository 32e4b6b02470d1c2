import type { IrClass, IrFunction, Member, Variable } from '../ir/nodes';
import type { SourceLocation } from '../programInterface';
import { emitLiteral } from './emitLiteral';

/** Numbers each key on first use. Iterating `entries` also visits keys that are added meanwhile. */
class NameTable<Key> {
  readonly entries = new Map<Key, string>();

  constructor(private readonly prefix: string) {}

  getName(key: Key): string {
    let name = this.entries.get(key);
    if (name === undefined) {
      name = `${this.prefix}${this.entries.size}`;
      this.entries.set(key, name);
    }
    return name;
  }
}

/** `this` in a class's constructor function, whose assignments to it tell the engine the object's size. */
export const CONSTRUCTED_OBJECT: Variable = { storage: 'local', isNeverNull: true };

const EXTERNAL_NAME_PATTERN = /^(?!constructor$|prototype$)[a-z][A-Za-z0-9]*$/;

export function checkExternalName(name: string): string {
  if (!EXTERNAL_NAME_PATTERN.test(name)) throw new Error(`Invalid external name: ${name}`);
  return name;
}

/** The generated identifiers of one program. Naming a function or a class schedules its emission. */
export class ProgramSymbols {
  readonly functions = new NameTable<IrFunction>('f');
  readonly classes = new NameTable<IrClass>('C');
  readonly copiedClasses = new NameTable<IrClass>('copy');
  readonly classMarkers = new NameTable<IrClass>('is');
  readonly globals = new NameTable<Variable>('g');
  readonly locals = new NameTable<Variable>('v');
  readonly labels = new NameTable<object>('L');
  readonly libraryFunctions = new NameTable<string>('r');
  readonly gameplayFunctions = new NameTable<string>('h');
  /** The fields that a reference can change. */
  readonly referencedMembers = new Set<Member>();
  private readonly members = new NameTable<Member>('m');
  private readonly locationIndexes = new Map<string, number>();

  readonly getLibraryName = (name: string): string => this.libraryFunctions.getName(name);

  getMemberName(member: Member): string {
    return member.externalName === undefined
      ? this.members.getName(member)
      : checkExternalName(member.externalName);
  }

  getLocationIndex(location: SourceLocation): number {
    const key = JSON.stringify(location);
    const index = this.locationIndexes.get(key) ?? this.locationIndexes.size;
    this.locationIndexes.set(key, index);
    return index;
  }

  /** Emits the JSON text of the array that `getLocationIndex` indexes. */
  emitLocations(): string {
    return emitLiteral(`[${[...this.locationIndexes.keys()].join(',')}]`);
  }
}
