import { AppError } from '../../errors/AppError';
import { createId } from '../../project/primitives';
import type { ProjectReader, Transaction } from '../../project/ProjectReader';
import type { Block, CustomBlockRecord, CustomParameter } from '../../project/records/blocks';
import { createCustomCall } from '../blockBuilder';
import { getRootBlock, listAllScripts, updateRootBlock } from '../blockScripts';
import { getTextConstant, listBlocks, mapBlocks } from '../blockTree';
import { CUSTOM_CALL } from '../declarations/callBlocks';
import { renameLocalReferences } from './argumentEdits';

export interface CustomBlockSignature {
  name: string;
  /** A parameter without an id is new. */
  params?: (Omit<CustomParameter, 'id'> & { id?: string })[];
  returnType?: CustomBlockRecord['returnType'];
}

function parseName(text: string, takenNames: readonly string[]): string {
  const name = text.trim().normalize('NFC');
  if (!name) throw new AppError('blocks.nameEmpty');
  if (takenNames.includes(name)) throw new AppError('blocks.nameTaken', { name });
  return name;
}

export function parseCustomBlockName(reader: ProjectReader, text: string, ownId?: string): string {
  const others = reader.listRecords('customBlock').filter(({ id }) => id !== ownId);
  return parseName(
    text,
    others.map(({ name }) => name),
  );
}

/** Parses the name of the parameter at `index`, which may not repeat an earlier one. */
export function parseParameterName(params: readonly { name: string }[], index: number): string {
  return parseName(
    params[index].name,
    params.slice(0, index).map(({ name }) => name.trim().normalize('NFC')),
  );
}

function parseSignature(
  reader: ProjectReader,
  { name, params = [], returnType = null }: CustomBlockSignature,
  ownId?: string,
): Pick<CustomBlockRecord, 'name' | 'params' | 'returnType'> {
  return {
    name: parseCustomBlockName(reader, name, ownId),
    params: params.map(({ id = createId(), type }, index) => ({
      id,
      name: parseParameterName(params, index),
      type,
    })),
    returnType,
  };
}

/** `createBody` receives the new block, so that it can call itself. */
export function addCustomBlock(
  transaction: Transaction,
  signature: CustomBlockSignature,
  createBody: (customBlock: CustomBlockRecord) => Block[] = () => [],
): CustomBlockRecord {
  const declared: CustomBlockRecord = {
    recordType: 'customBlock',
    id: createId(),
    ...parseSignature(transaction, signature),
    body: [],
  };
  const customBlock = { ...declared, body: createBody(declared) };
  transaction.putRecord(customBlock);
  return customBlock;
}

/** Updates the body and every call: a parameter that is new or has a new type gets its default. */
export function updateCustomBlock(
  transaction: Transaction,
  customBlockId: string,
  signature: CustomBlockSignature,
): void {
  const previous = transaction.getRecord('customBlock', customBlockId);
  const updated = { ...previous, ...parseSignature(transaction, signature, customBlockId) };
  const findPrevious = (id: string) => previous.params.find((parameter) => parameter.id === id);
  const newNames = new Map(
    updated.params.map(({ id, name }) => [findPrevious(id)?.name ?? '', name]),
  );
  newNames.delete('');
  transaction.putRecord({ ...updated, body: renameLocalReferences(previous.body, newNames) });

  const isCall = (block: Block) =>
    block.type === CUSTOM_CALL && getTextConstant(block, 'callee') === customBlockId;
  function updateCall(call: Block): Block {
    const { args } = createCustomCall(updated);
    for (const { id, type } of updated.params) {
      if (findPrevious(id)?.type === type && call.args[id]) args[id] = call.args[id];
    }
    return { ...call, args };
  }
  for (const script of listAllScripts(transaction)) {
    if (listBlocks(getRootBlock(script)).some(isCall))
      updateRootBlock(transaction, script.id, (root) =>
        mapBlocks(root, (block) => (isCall(block) ? updateCall(block) : block)),
      );
  }
}
