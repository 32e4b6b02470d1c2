import type { ProjectReader } from '../../../project/ProjectReader';
import type { CustomBlockRecord } from '../../../project/records/blocks';
import type { ElementRecord } from '../../../project/records/element';
import type { Dialect } from './Dialect';
import { NameTable } from './NameTable';

/** Names the fields and methods of one printed class, as its code comes to need them. */
export class ClassMembers {
  readonly names = new NameTable();
  /** An element that blocks refer to becomes a public field, which the inspector can change. */
  readonly fieldNamesByElementId = new Map<string, string>();
  /** A custom block becomes a private method. */
  readonly methodNamesByCustomBlockId = new Map<string, string>();
  readonly privateFields: string[] = [];

  constructor(
    readonly reader: ProjectReader,
    readonly ownerId: string,
    readonly dialect: Dialect,
  ) {}

  getElementField({ id, name }: ElementRecord): string {
    const fieldName =
      this.fieldNamesByElementId.get(id) ??
      this.dialect.formatVariableName(this.names.createName(name, 'element'));
    this.fieldNamesByElementId.set(id, fieldName);
    return fieldName;
  }

  getCustomBlockMethod({ id, name }: CustomBlockRecord): string {
    const methodName = this.methodNamesByCustomBlockId.get(id) ?? this.createMethodName(name);
    this.methodNamesByCustomBlockId.set(id, methodName);
    return methodName;
  }

  createMethodName(name: string): string {
    return this.dialect.formatMemberName(this.names.createName(name, 'block'));
  }

  addFlagField(name: string): string {
    const fieldName = this.dialect.formatVariableName(this.names.createName(name, 'flag'));
    this.privateFields.push(`${this.dialect.typeNames.boolean} ${fieldName} = false;`);
    return fieldName;
  }
}
