import { listAssetAliases } from '../assets/assetAliases';
import type { ProjectReader } from '../project/ProjectReader';
import type { RecordOfType } from '../project/records/recordTypes';
import type { AssetType } from '../catalog/propertyDeclarations';
import type { GameLog } from './GameLog';

type ReferenceKind = 'scene' | 'prefab' | AssetType;
type NamedRecord = RecordOfType<'scene' | 'prefab' | 'asset'>;

function listNames(record: NamedRecord): string[] {
  return [record.id, ...(record.recordType === 'asset' ? listAssetAliases(record) : [record.name])];
}

/** Resolves the references of gameplay calls: an id from blocks, or a name or path from code. */
export class ProjectLookup {
  private readonly idsByKind = new Map<ReferenceKind, Map<string, string>>();

  constructor(
    private readonly project: ProjectReader,
    private readonly log: GameLog,
  ) {}

  /** Returns null for an empty reference, and with a warning for one that names nothing. */
  findId(kind: ReferenceKind, reference: string | null): string | null {
    if (!reference) return null;
    const idsByName = this.idsByKind.get(kind) ?? this.indexRecords(kind);
    const id = idsByName.get(reference) ?? idsByName.get(reference.normalize('NFC'));
    if (id === undefined) this.log.warn('runtime.referenceMissing', { name: reference });
    return id ?? null;
  }

  private indexRecords(kind: ReferenceKind): Map<string, string> {
    const records: NamedRecord[] =
      kind === 'scene' || kind === 'prefab'
        ? this.project.listRecords(kind)
        : this.project.listRecords('asset').filter(({ type }) => type === kind);
    const idsByName = new Map(
      records.flatMap((record) =>
        listNames(record).map((name) => [name.normalize('NFC'), record.id] as const),
      ),
    );
    this.idsByKind.set(kind, idsByName);
    return idsByName;
  }
}
