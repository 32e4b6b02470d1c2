import { hasErrors } from '../../compiler/diagnostics/DiagnosticList';
import type { LanguageFrontEnd } from '../../compiler/languageFrontEnd';
import { AppError } from '../../errors/AppError';
import {
  getExtension,
  getFileName,
  getFileStem,
  getParentPath,
  joinPath,
  normalizePathCase,
} from '../../files/paths';
import type { ScriptLanguage } from '../primitives';
import { createId } from '../primitives';
import type { ProjectReader, Transaction } from '../ProjectReader';
import type { ScriptAttachment } from '../records/element';
import type { AttachmentOverride } from '../records/elementOverrides';
import type { ScriptRecord } from '../records/textFiles';
import { createScriptRecord, findScriptLanguage } from '../records/textFiles';
import { updateElement } from './elementEdits';
import { parseName } from './recordNames';
import { renameScriptClass } from './renameScriptClass';

const DEFAULT_EXTENSIONS: Record<ScriptLanguage, string> = {
  csharp: 'cs',
  java: 'java',
  cpp: 'cpp',
};
const HEADER_EXTENSIONS = ['h', 'hpp'];
const IDENTIFIER_PATTERN = /^[\p{L}_][\p{L}\p{Nd}_]*$/u;

/** Returns the path beside `siblingPath` for a typed name, whose extension defaults to that file's. */
function parseScriptPath(typedName: string, siblingPath: string): string {
  const directory = getParentPath(siblingPath);
  // The Files tab shows a nested script as `enemies/Bat.cs`.
  const hasDirectory = joinPath('scripts', getParentPath(typedName.trim())) === directory;
  const name = parseName(hasDirectory ? getFileName(typedName) : typedName).normalize('NFC');
  const hasExtension =
    findScriptLanguage(name) === findScriptLanguage(siblingPath) && !name.includes('/');
  const stem = hasExtension ? getFileStem(name) : name;
  if (!IDENTIFIER_PATTERN.test(stem)) throw new AppError('scripts.nameInvalid');
  return joinPath(directory, `${stem}.${getExtension(hasExtension ? name : siblingPath)}`);
}

function assertPathIsUnused(reader: ProjectReader, path: string): void {
  if (
    reader
      .listRecords('script')
      .some((script) => normalizePathCase(script.path) === normalizePathCase(path))
  )
    throw new AppError('scripts.nameTaken');
}

/** Throws `scripts.nameReserved`. It runs the compiler, so the app calls it in the worker page. */
export function createStarterSource(frontEnd: LanguageFrontEnd, path: string): string {
  if (HEADER_EXTENSIONS.includes(getExtension(path))) return '#pragma once\n\n';
  const name = getFileStem(path);
  const source = frontEnd.createStarterScript(name);
  // The starter script fails to compile only if its class is named like a keyword or a member.
  const isReserved =
    frontEnd.listApiReference().some(({ typeName }) => typeName === name) ||
    hasErrors(frontEnd.check({ files: [{ path, source }], target: 'game' }));
  if (isReserved) throw new AppError('scripts.nameReserved', { name });
  return source;
}

function updateAttachments(
  transaction: Transaction,
  path: string,
  override: Omit<AttachmentOverride<ScriptAttachment>, 'id'>,
): void {
  for (const element of transaction.listRecords('element')) {
    const attachments = element.scripts.filter((attachment) => attachment.path === path);
    if (attachments.length > 0)
      updateElement(transaction, element.id, {
        scripts: attachments.map(({ id }) => ({ ...override, id })),
      });
  }
}

/** Returns the path of a new script. Throws an `AppError` for a refused `name`. */
export function parseNewScriptPath(name: string, language: ScriptLanguage): string {
  return parseScriptPath(name, `scripts/Script.${DEFAULT_EXTENSIONS[language]}`);
}

/** Throws `scripts.nameTaken`. */
export function addScript(transaction: Transaction, path: string, source: string): ScriptRecord {
  assertPathIsUnused(transaction, path);
  const script = createScriptRecord(path, source);
  transaction.putRecord(script);
  return script;
}

/** Renames the file and its class, and keeps it attached. The returned record has a new id. */
export function renameScript(
  transaction: Transaction,
  scriptId: string,
  name: string,
): ScriptRecord {
  const script = transaction.getRecord('script', scriptId);
  const renamedScript = createScriptRecord(parseScriptPath(name, script.path), script.source);
  transaction.removeRecord(scriptId);
  assertPathIsUnused(transaction, renamedScript.path);
  transaction.putRecord(renamedScript);
  updateAttachments(transaction, script.path, { path: renamedScript.path });
  renameScriptClass(transaction, renamedScript, getFileName(script.path));
  return transaction.getRecord('script', renamedScript.id);
}

/** Also detaches it from every element. */
export function removeScript(transaction: Transaction, scriptId: string): void {
  updateAttachments(transaction, transaction.getRecord('script', scriptId).path, {
    isRemoved: true,
  });
  transaction.removeRecord(scriptId);
}

/** Does nothing if the element has the script already. */
export function attachScript(transaction: Transaction, elementId: string, path: string): void {
  if (
    transaction
      .getRecord('element', elementId)
      .scripts.some((attachment) => attachment.path === path)
  )
    return;
  updateElement(transaction, elementId, { scripts: [{ id: createId(), path, params: {} }] });
}
