import { getFileName, getFileStem } from '../../files/paths';
import type { Transaction } from '../ProjectReader';
import type { ScriptRecord } from '../records/textFiles';

/** An include directive, a comment, a literal, or a name with the member operator before it. */
const TOKEN_PATTERN =
  /#\s*include\s*"[^"\n]*"|\/\/.*|\/\*[^]*?\*\/|"(?:[^"\\\n]|\\.)*"|'(?:[^'\\\n]|\\.)*'|(?:\.|->)?[\p{L}\p{Nd}_]+/gu;
const TYPE_KEYWORDS = ['class', 'struct', 'interface', 'enum', 'record'];

function listTokens(source: string): string[] {
  return source.match(TOKEN_PATTERN) ?? [];
}

/**
 * Makes the project's code follow a renamed file: its include directives, and the type that was
 * named after it. The type keeps its name if a member has that name too, or the new name is in use.
 */
export function renameScriptClass(
  transaction: Transaction,
  renamedScript: ScriptRecord,
  oldFileName: string,
): void {
  const scripts = transaction.listRecords('script');
  const [oldName, newName] = [getFileStem(oldFileName), getFileStem(renamedScript.path)];
  const isDeclared = listTokens(renamedScript.source).some(
    (token, index, tokens) => token === oldName && TYPE_KEYWORDS.includes(tokens[index - 1]),
  );
  const usedTokens = new Set(scripts.flatMap(({ source }) => listTokens(source)));
  const canRenameType =
    isDeclared && ![`.${oldName}`, `->${oldName}`, newName].some((token) => usedTokens.has(token));

  function renameToken(token: string): string {
    if (token === oldName && canRenameType) return newName;
    const isIncluded = token.startsWith('#') && getFileName(token.split('"')[1]) === oldFileName;
    return isIncluded
      ? token.replace(`${oldFileName}"`, `${getFileName(renamedScript.path)}"`)
      : token;
  }
  for (const script of scripts)
    transaction.putRecord({ ...script, source: script.source.replace(TOKEN_PATTERN, renameToken) });
}
