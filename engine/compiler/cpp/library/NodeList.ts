import { throwFault } from '../../library/faults';

/** An element of a list, map or set. The library's iterators follow `next` and `previous`. */
export class ListNode {
  next: ListNode = this;
  previous: ListNode = this;

  constructor(public value: unknown) {}
}

/** A circular, doubly linked list. Its `header` is the end iterator's node. */
export class NodeList {
  readonly header: ListNode = Object.defineProperty(new ListNode(null), 'value', {
    get: () => throwFault('indexOutOfRange', 'The end of a container was dereferenced'),
  });
  count = 0;

  link<Node extends ListNode>(node: Node, successor: ListNode): Node {
    node.next = successor;
    node.previous = successor.previous;
    node.previous.next = successor.previous = node;
    this.count++;
    return node;
  }

  insert(successor: ListNode, value: unknown): ListNode {
    return this.link(new ListNode(value), successor);
  }

  /** The node keeps its own links, so that an iterator to it can still advance. */
  remove(node: ListNode): void {
    if (node === this.header || node.previous.next !== node)
      throwFault('indexOutOfRange', 'The erased element is not in the container');
    node.previous.next = node.next;
    node.next.previous = node.previous;
    this.count--;
  }

  clear(): void {
    this.header.next = this.header.previous = this.header;
    this.count = 0;
  }
}

export function createNodeList(): NodeList {
  return new NodeList();
}
