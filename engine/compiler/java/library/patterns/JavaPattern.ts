import type { PatternNode } from './PatternParser';
import { PatternParser } from './PatternParser';

// JavaScript's own expressions differ from Java's, and cannot be stopped when a script's time is up.

/** Matches a part of the pattern at `index`, and then all that follows it. */
type Step = (index: number) => boolean;

type NodeOf<Kind> = PatternNode & { kind: Kind };

const STEPS_PER_BUDGET_CHECK = 4096;

export class JavaMatch {
  readonly start: number;
  readonly end: number;

  /** `bounds` has the start and the end of each group, or -1 twice if it matched nothing. */
  constructor(
    private readonly text: string,
    private readonly bounds: number[],
  ) {
    [this.start, this.end] = bounds;
  }

  /** `side` is 0 for the start and 1 for the end. */
  getBound(groupIndex: number, side: number): number {
    return this.bounds[2 * groupIndex + side];
  }

  getGroup(groupIndex: number): string | null {
    const start = this.getBound(groupIndex, 0);
    return start < 0 ? null : this.text.slice(start, this.getBound(groupIndex, 1));
  }
}

/** A backtracking matcher. */
export class JavaPattern {
  readonly groupCount: number;
  private readonly groupIndexesByName: ReadonlyMap<string, number>;
  private readonly firstStep: Step;
  private text = '';
  private bounds: number[] = [];
  private searchStart = 0;
  private needsWholeText = false;
  private stepCount = 0;

  constructor(
    source: string,
    flags: number,
    private readonly checkBudget: () => void,
  ) {
    const parser = new PatternParser(source, flags);
    this.firstStep = this.compileNode(
      { kind: 'group', groupIndex: 0, body: parser.parsePattern() },
      (index) => !this.needsWholeText || index === this.text.length,
    );
    this.groupCount = parser.groupCount;
    this.groupIndexesByName = parser.groupIndexesByName;
  }

  /** Returns -1 if no group has the name. */
  findGroupIndex(name: string): number {
    return this.groupIndexesByName.get(name) ?? -1;
  }

  match(text: string, start: number, mode: 'find' | 'prefix' | 'whole'): JavaMatch | null {
    this.text = text;
    this.searchStart = start;
    this.needsWholeText = mode === 'whole';
    this.bounds = new Array(2 * this.groupCount + 2).fill(-1);
    const lastStart = mode === 'find' ? text.length : start;
    for (let index = start; index <= lastStart; index = this.skipCodePoint(index)) {
      this.countStep();
      if (this.firstStep(index)) return new JavaMatch(text, this.bounds);
    }
    return null;
  }

  private skipCodePoint(index: number): number {
    return index + ((this.text.codePointAt(index) ?? 0) > 0xffff ? 2 : 1);
  }

  private countStep(): void {
    if (++this.stepCount % STEPS_PER_BUDGET_CHECK === 0) this.checkBudget();
  }

  private compileNode(node: PatternNode, next: Step): Step {
    switch (node.kind) {
      case 'set':
        return (index) => this.isMemberAt(node, index) && next(this.skipCodePoint(index));
      case 'anchor':
        return (index) => node.anchor(this.text, index, this.searchStart) && next(index);
      case 'sequence':
        return node.parts.reduceRight((rest, part) => this.compileNode(part, rest), next);
      case 'choice': {
        const steps = node.parts.map((part) => this.compileNode(part, next));
        return (index) => (this.countStep(), steps.some((step) => step(index)));
      }
      case 'group':
        return this.compileGroup(node, next);
      case 'atomic': {
        let end = 0;
        const body = this.compileNode(node.body, (index) => ((end = index), true));
        return (index) => body(index) && next(end);
      }
      case 'lookaround':
        return this.compileLookaround(node, next);
      case 'repeat':
        return node.body.kind === 'set' && !node.isLazy
          ? this.compileRun(node, node.body, next)
          : this.compileRepeat(node, next);
      case 'backreference':
        return this.compileBackreference(node, next);
    }
  }

  private isMemberAt({ set }: NodeOf<'set'>, index: number): boolean {
    return index < this.text.length && set(this.text.codePointAt(index) as number);
  }

  private compileGroup({ groupIndex, body }: NodeOf<'group'>, next: Step): Step {
    let openStart = 0;
    const step = this.compileNode(body, (end) => {
      const { bounds } = this;
      const [start, oldStart, oldEnd] = [
        openStart,
        bounds[2 * groupIndex],
        bounds[2 * groupIndex + 1],
      ];
      bounds[2 * groupIndex] = start;
      bounds[2 * groupIndex + 1] = end;
      if (next(end)) return true;
      bounds[2 * groupIndex] = oldStart;
      bounds[2 * groupIndex + 1] = oldEnd;
      openStart = start;
      return false;
    });
    return (index) => {
      openStart = index;
      return step(index);
    };
  }

  private compileLookaround({ isBehind, isNegated, body }: NodeOf<'lookaround'>, next: Step): Step {
    let position = 0;
    const step = this.compileNode(body, (end) => !isBehind || end === position);
    const maximumLength = isBehind ? getMaximumLength(body) : 0;
    return (index) => {
      position = index;
      let isMatch = false;
      for (let start = index; !isMatch && start >= Math.max(0, index - maximumLength); start--) {
        this.countStep();
        isMatch = step(start);
      }
      return isMatch !== isNegated && next(index);
    };
  }

  /** A greedy repetition of one character, which needs no recursion. */
  private compileRun({ minimum, maximum }: NodeOf<'repeat'>, set: NodeOf<'set'>, next: Step): Step {
    return (start) => {
      let [index, count] = [start, 0];
      for (; count < maximum && this.isMemberAt(set, index); count++) {
        this.countStep();
        index = this.skipCodePoint(index);
      }
      for (; count >= minimum; count--) {
        if (next(index)) return true;
        index -= index - 2 >= start && this.skipCodePoint(index - 2) === index ? 2 : 1;
      }
      return false;
    };
  }

  private compileRepeat({ minimum, maximum, isLazy, body }: NodeOf<'repeat'>, next: Step): Step {
    let iteration = { count: 0, start: 0 };
    const continueAt = (index: number, count: number): boolean => {
      this.countStep();
      const outer = iteration;
      const iterate = () => ((iteration = { count: count + 1, start: index }), step(index));
      const isMatch =
        count < minimum
          ? iterate()
          : isLazy
            ? next(index) || (count < maximum && iterate())
            : (count < maximum && iterate()) || next(index);
      iteration = outer;
      return isMatch;
    };
    // An iteration that matches nothing ends the repetition.
    const step = this.compileNode(body, (index) =>
      index === iteration.start ? next(index) : continueAt(index, iteration.count),
    );
    return (index) => continueAt(index, 0);
  }

  private compileBackreference(
    { groupIndex, ignoresCase }: NodeOf<'backreference'>,
    next: Step,
  ): Step {
    return (index) => {
      if (groupIndex > this.groupCount || this.bounds[2 * groupIndex] < 0) return false;
      const group = this.text.slice(this.bounds[2 * groupIndex], this.bounds[2 * groupIndex + 1]);
      const part = this.text.slice(index, index + group.length);
      const isMatch = ignoresCase ? part.toLowerCase() === group.toLowerCase() : part === group;
      return isMatch && next(index + group.length);
    };
  }
}

/** An upper bound of the code units that `node` matches. */
function getMaximumLength(node: PatternNode): number {
  switch (node.kind) {
    case 'set':
      return 2;
    case 'anchor':
    case 'lookaround':
      return 0;
    case 'sequence':
    case 'choice':
      return node.parts.reduce((sum, part) => sum + getMaximumLength(part), 0);
    case 'repeat':
      return node.maximum * getMaximumLength(node.body) || 0;
    case 'backreference':
      return Infinity;
    default:
      return getMaximumLength(node.body);
  }
}

/** `flags` are those of `Pattern.compile`. A long match calls `checkBudget` regularly. */
export function compileJavaPattern(
  source: string,
  flags: number,
  checkBudget: () => void,
): JavaPattern {
  return new JavaPattern(source, flags, checkBudget);
}
