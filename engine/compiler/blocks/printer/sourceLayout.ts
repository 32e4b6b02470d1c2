const INDENT = '    ';

export function indentLines(lines: readonly string[]): string[] {
  return lines.map((line) => line && INDENT + line);
}

export function printBraces(
  head: string,
  body: readonly string[],
  hasBraceOnOwnLine: boolean,
): string[] {
  return [...(hasBraceOnOwnLine ? [head, '{'] : [`${head} {`]), ...indentLines(body), '}'];
}

/** Joins the groups that have lines, with a blank line between them. */
export function joinParagraphs(paragraphs: readonly (readonly string[])[]): string[] {
  return paragraphs
    .filter((lines) => lines.length > 0)
    .flatMap((lines, index) => (index === 0 ? lines : ['', ...lines]));
}

/** A backslash could continue the line in C++ or spell a line break in Java, so its full-width form replaces it. */
export function printComment(text: string | undefined): string[] {
  return text
    ? text
        .split(/\r\n|[\n\r\u0085\u2028\u2029]/)
        .map((line) => `// ${line.replaceAll('\\', '＼')}`.trimEnd())
    : [];
}

/** JSON's escapes are valid in all three languages. C# also ends a line at three more characters. */
export function printText(text: string): string {
  return JSON.stringify(text).replace(
    /[\u0085\u2028\u2029]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
