export interface SourceText {
  path: string;
  source: string;
}

/** Offsets in UTF-16 code units. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** `line` and `column` count from 1 and belong to `start`. */
export interface SourceRange extends Span {
  path: string;
  line: number;
  column: number;
}

export class SourceFile implements SourceText {
  readonly path: string;
  readonly source: string;
  private readonly lineStarts = [0];

  constructor({ path, source }: SourceText) {
    this.path = path;
    this.source = source;
    const terminator = /\r\n?|\n/g;
    while (terminator.test(source)) this.lineStarts.push(terminator.lastIndex);
  }

  getLine(offset: number): number {
    let low = 0;
    let high = this.lineStarts.length;
    while (high - low > 1) {
      const middle = (low + high) >>> 1;
      if (this.lineStarts[middle] <= offset) low = middle;
      else high = middle;
    }
    return low + 1;
  }

  /** The text of a line, without its indentation. */
  getLineSpan(line: number): Span {
    const lineStart = this.lineStarts[line - 1];
    const text = this.source.slice(lineStart, this.lineStarts[line]);
    const start = lineStart + text.length - text.trimStart().length;
    return { start, end: start + text.trim().length };
  }

  getRange({ start, end }: Span): SourceRange {
    const line = this.getLine(start);
    return { path: this.path, start, end, line, column: start - this.lineStarts[line - 1] + 1 };
  }
}
