import type { SourceText } from '../diagnostics/SourceFile';
import type { SyntaxTree } from './syntaxTree';

/** Keeps the trees of the latest request, so that an edit parses only the edited file again. */
export class SyntaxTreeCache {
  private trees = new Map<string, SyntaxTree>();

  constructor(private readonly parseFile: (text: SourceText) => SyntaxTree) {}

  getTrees(files: readonly SourceText[]): SyntaxTree[] {
    const trees = files.map((text) => {
      const cached = this.trees.get(text.path);
      return cached?.file.source === text.source ? cached : this.parseFile(text);
    });
    this.trees = new Map(trees.map((tree) => [tree.file.path, tree]));
    return trees;
  }
}
