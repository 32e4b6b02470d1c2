import { ListNode, NodeList } from './NodeList';

class TreeNode extends ListNode {
  parent: TreeNode | null = null;
  left: TreeNode | null = null;
  right: TreeNode | null = null;
  priority = 0;
}

/** The storage of `map` and `set`: a treap whose nodes are also listed in order. The caller compares keys. */
export class NodeTree extends NodeList {
  root: TreeNode | null = null;
  private seed = 1;

  override insert(successor: ListNode, value: unknown): TreeNode {
    const node = this.link(new TreeNode(value), successor);
    node.priority = this.seed = (Math.imul(this.seed, 1664525) + 1013904223) & 0x3fffffff;
    // Of two neighbours in order, one always has a free child on the side of the other.
    if (successor instanceof TreeNode && !successor.left) (node.parent = successor).left = node;
    else if (node.previous instanceof TreeNode) (node.parent = node.previous).right = node;
    else this.root = node;
    while (node.parent && node.parent.priority < node.priority) this.rotateUp(node, node.parent);
    return node;
  }

  override remove(node: TreeNode): void {
    super.remove(node);
    while (node.left && node.right)
      this.rotateUp(node.left.priority > node.right.priority ? node.left : node.right, node);
    this.replaceChild(node, node.left ?? node.right);
  }

  override clear(): void {
    super.clear();
    this.root = null;
  }

  private replaceChild(child: TreeNode, replacement: TreeNode | null): void {
    const { parent } = child;
    if (replacement) replacement.parent = parent;
    if (!parent) this.root = replacement;
    else if (parent.left === child) parent.left = replacement;
    else parent.right = replacement;
  }

  private rotateUp(node: TreeNode, parent: TreeNode): void {
    const isLeft = parent.left === node;
    const inner = isLeft ? node.right : node.left;
    this.replaceChild(parent, node);
    if (isLeft) [parent.left, node.right] = [inner, parent];
    else [parent.right, node.left] = [inner, parent];
    if (inner) inner.parent = parent;
    parent.parent = node;
  }
}

export function createNodeTree(): NodeTree {
  return new NodeTree();
}
