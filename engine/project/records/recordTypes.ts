import type { AssetRecord } from './asset';
import type { CustomBlockRecord, EventBlockRecord } from './blocks';
import type { ElementRecord } from './element';
import type { UiThemeRecord } from './interfaceStyles';
import type { JointRecord } from './joint';
import type { ProjectRecord } from './project';
import type { PrefabRecord, SceneRecord } from './scene';
import type { ScriptRecord, WorkflowRecord } from './textFiles';
import type { VariableRecord } from './variable';

/** Records are immutable JSON values. Ids are unique across all types within a project. */
export type AnyRecord =
  | ProjectRecord
  | SceneRecord
  | PrefabRecord
  | ElementRecord
  | JointRecord
  | VariableRecord
  | EventBlockRecord
  | CustomBlockRecord
  | ScriptRecord
  | WorkflowRecord
  | AssetRecord
  | UiThemeRecord;

export type RecordType = AnyRecord['recordType'];
export type RecordOfType<Type extends RecordType> = Extract<AnyRecord, { recordType: Type }>;

/** The types that belong to a scene or a prefab. */
export type ContainedRecordType = 'element' | 'joint' | 'variable' | 'eventBlock';
