import { EventEmitter } from 'eventemitter3';
import isDeepEqual from 'fast-deep-equal';
import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../errors/AppError';
import type { FileSystem } from '../files/FileSystem';
import { joinPath } from '../files/paths';
import type { JsonValue } from '../project/primitives';
import type { AssetRecord } from '../project/records/asset';
import { prevalidateAsset } from '../project/records/asset';
import type { ProjectSession } from '../project/storage/ProjectSession';
import { runInSlices } from '../tasks/steps';
import type { AssetTool } from './assetTool';
import { parseDocument } from './assetTool';
import { DocumentHistory } from './DocumentHistory';
import { DraftFile } from './DraftFile';
import { putToolAsset } from './putToolAsset';
import type { ToolEncoder } from './ToolEncoder';

export interface ToolEnvironment {
  project: ProjectSession;
  fileSystem: FileSystem;
  encoder: ToolEncoder;
  /** Returns the SHA-256 of `bytes` in lower-case hexadecimal. */
  hashBytes(bytes: Uint8Array): Promise<string>;
}

export interface ToolSessionState<Document> {
  /** Null until a new document is saved. */
  assetId: string | null;
  /** The asset's document, or the tool's initial one. */
  savedDocument: Document;
  hasChanges: boolean;
}

function createDraftFile<Document>(
  { fileSystem, project }: ToolEnvironment,
  tool: AssetTool<Document>,
  assetId: string | null,
): DraftFile<Document> {
  return new DraftFile(
    fileSystem,
    joinPath(project.localDirectory, 'tools', `${tool.key}-${assetId ?? 'new'}.json`),
    tool,
  );
}

async function readAssetDocument<Document>(
  tool: AssetTool<Document>,
  asset: AssetRecord | undefined,
): Promise<Document> {
  const value = asset?.type === 'font' ? asset.style : asset?.recipe?.settings;
  const document = await runInSlices(parseDocument(tool, value));
  if (!document) throw new AppError('tools.unreadableRecipe');
  return document;
}

/** One open tool: its history, its draft on the device, and the asset that it saves to. */
export class ToolSession<Document> {
  readonly history: DocumentHistory<Document>;
  readonly state: StoreApi<ToolSessionState<Document>>;
  readonly events = new EventEmitter<{ draftError: (error: AppError) => void }>();
  /** Resolves once the draft on the device reflects every edit so far. */
  draftWrite: Promise<void> = Promise.resolve();

  /** Resumes the draft of `assetId` or, for null, of the tool's unsaved document. */
  static async open<Document>(
    environment: ToolEnvironment,
    tool: AssetTool<Document>,
    assetId: string | null,
  ): Promise<ToolSession<Document>> {
    const savedDocument = assetId
      ? await readAssetDocument(tool, environment.project.store.findRecord('asset', assetId))
      : tool.initialDocument;
    const draft = await createDraftFile(environment, tool, assetId).readDocument();
    return new ToolSession(
      environment,
      tool,
      { assetId, savedDocument, hasChanges: draft !== null },
      draft ?? savedDocument,
    );
  }

  private constructor(
    readonly environment: ToolEnvironment,
    readonly tool: AssetTool<Document>,
    initialState: ToolSessionState<Document>,
    document: Document,
  ) {
    this.state = createStore(() => initialState);
    this.history = new DocumentHistory(document);
    this.history.state.subscribe(({ committedDocument }, previous) => {
      if (committedDocument !== previous.committedDocument) this.updateDraft();
    });
  }

  /** Returns to the saved document, as an edit that can be undone. */
  discardChanges(): void {
    this.history.setDocument(this.state.getState().savedDocument);
  }

  /** Saves as one undo entry of the project. `pathStem`, a path without its extension, applies to a new asset. */
  async saveAsset(pathStem: string): Promise<AssetRecord> {
    const { project, encoder, hashBytes } = this.environment;
    const { document } = this.history;
    const { assetId } = this.state.getState();
    this.tool.requireContent?.(document);
    const output = await this.tool.createOutput(document, encoder);
    const contentHash = output.bytes && (await hashBytes(output.bytes));
    if (output.bytes && contentHash) await project.addAssetContent(contentHash, output.bytes);
    // A font's record already holds its whole document.
    const settings = output.fields.type === 'font' ? null : (document as JsonValue);
    const recipe = { tool: this.tool.key, settings };
    await runInSlices(prevalidateAsset({ recipe }));
    const asset = project.history.applyEdit((transaction) =>
      putToolAsset(transaction, output, {
        assetId,
        path: `${pathStem}.${output.extension}`,
        contentHash,
        recipe,
      }),
    );
    this.state.setState({ assetId: asset.id });
    // The draft is the only copy on the device until the project has been written.
    await project.save();
    this.state.setState({ savedDocument: document });
    this.enqueueDraftTask(() =>
      createDraftFile(this.environment, this.tool, assetId).removeDocument(),
    );
    this.updateDraft();
    return asset;
  }

  private updateDraft(): void {
    const { assetId, savedDocument } = this.state.getState();
    const document = this.history.state.getState().committedDocument;
    const hasChanges = !isDeepEqual(document, savedDocument);
    const draftFile = createDraftFile(this.environment, this.tool, assetId);
    this.state.setState({ hasChanges });
    this.enqueueDraftTask(async () => {
      const isSuperseded = document !== this.history.state.getState().committedDocument;
      if (!isSuperseded)
        await (hasChanges ? draftFile.writeDocument(document) : draftFile.removeDocument());
    });
  }

  private enqueueDraftTask(task: () => Promise<void>): void {
    this.draftWrite = this.draftWrite.then(task).catch((cause: unknown) => {
      this.events.emit('draftError', new AppError('tools.draftFailed', {}, { cause }));
    });
  }
}
