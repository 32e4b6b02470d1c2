import { checkArrayLength } from '../../library/arrays';
import { hashText } from './byteStrings';
import { ListNode, NodeList } from './NodeList';

/** An integer key, the text of a string key, or the result of a hash function. */
type LookupKey = number | bigint | boolean | string;

class HashNode extends ListNode {
  /** The next node with the same lookup key. */
  alike: HashNode | null = null;
  lookupKey: LookupKey = 0;
  hash: number | bigint = 0;
}

/** The bucket counts that libstdc++ chooses from. */
const BUCKET_COUNTS =
  `2 3 5 7 11 13 17 19 23 29 31 37 41 43 47 53 59 61 67 71 73 79 83 89 97 103 109 113 127 137 139 149 157 167 
179 193 199 211 227 241 257 277 293 313 337 359 383 409 439 467 503 541 577 619 661 709 761 823 
887 953 1031 1109 1193 1289 1381 1493 1613 1741 1879 2029 2179 2357 2549 2753 2971 3209 3469 
3739 4027 4349 4703 5087 5503 5953 6427 6949 7517 8123 8783 9497 10273 11113 12011 12983 14033 
15173 16411 17749 19183 20753 22447 24281 26267 28411 30727 33223 35933 38873 42043 45481 49201 
53201 57557 62233 67307 72817 78779 85229 92203 99733 107897 116731 126271 136607 147793 159871 
172933 187091 202409 218971 236897 256279 277261 299951 324503 351061 379787 410857 444487 
480881 520241 562841 608903 658753 712697 771049 834181 902483 976369 1056323 1142821 1236397 
1337629 1447153 1565659 1693859 1832561 1982627 2144977 2320627 2510653 2716249 2938679 3179303 
3439651 3721303 4026031 4355707 4712381 5098259 5515729 5967347 6456007 6984629 7556579 8175383 
8844859 9569143 10352717 11200489 12117689 13109983 14183539 15345007 16601593 17961079 
19431899 21023161 22744717 24607243 26622317 28802401 31160981 33712729 36473443 39460231 
42691603 46187573 49969847 54061849 58488943 63278561 68460391 74066549 80131819 86693767 
93793069 101473717 109783337 118773397 128499677 139022417 150406843 `
    .trim()
    .split(/\s+/)
    .map(Number);

const MAX_DIRECT_KEY = 0x7fffffff;

function getHash(key: LookupKey): number | bigint {
  if (typeof key === 'string') return hashText(key);
  return Number(key) >= 0 && Number(key) <= MAX_DIRECT_KEY
    ? Number(key)
    : BigInt.asUintN(64, BigInt(key));
}

/**
 * The storage of the unordered containers. Lookup uses a `Map`. The buckets decide where a node goes
 * in the list, so that iteration has the order of libstdc++, which programs print.
 */
export class NodeHashTable extends NodeList {
  bucketCount = 1;
  private countLimit = 0;
  private hasAlikeNodes = false;
  /** The first node of each bucket. */
  private buckets: (HashNode | undefined)[] = [undefined];
  private readonly nodesByKey = new Map<LookupKey, HashNode>();

  constructor(private readonly allowsDuplicates: boolean) {
    super();
  }

  find(lookupKey: LookupKey): HashNode | null {
    // Such a key is its own hash, and its bucket usually decides the lookup faster than the `Map`.
    if (typeof lookupKey === 'number' && lookupKey >= 0 && lookupKey <= MAX_DIRECT_KEY) {
      const first = this.buckets[lookupKey % this.bucketCount];
      if (first === undefined) return null;
      if (first.lookupKey === lookupKey && !this.hasAlikeNodes) return first;
    }
    return this.nodesByKey.get(lookupKey) ?? null;
  }

  /** `equal` is the first node with an equal key, or null. */
  add(lookupKey: LookupKey, value: unknown, equal: HashNode | null): HashNode {
    if (this.count >= this.countLimit) {
      const minimum = Math.max(this.count + 1, this.countLimit === 0 ? 11 : 0);
      if (minimum >= this.bucketCount)
        this.setBucketCount(Math.max(minimum + 1, 2 * this.bucketCount));
      else this.countLimit = this.bucketCount;
    }
    const node = this.createNode(lookupKey, value);
    const bucket = this.getBucket(node);
    const first = this.buckets[bucket];
    if (!equal || equal === first) this.buckets[bucket] = node;
    return this.link(node, equal ?? first ?? this.header.next);
  }

  /** Makes this empty table ready for `appendCopy` of each node of `source`, in order. */
  prepareCopy(source: NodeHashTable): void {
    this.bucketCount = source.bucketCount;
    this.countLimit = source.countLimit;
    this.buckets = new Array(this.bucketCount);
  }

  appendCopy({ lookupKey, hash }: HashNode, value: unknown): void {
    const node = this.link(Object.assign(new HashNode(value), { lookupKey, hash }), this.header);
    const first = this.find(lookupKey);
    this.hasAlikeNodes ||= first !== null;
    if (first) [node.alike, first.alike] = [first.alike, node];
    else this.nodesByKey.set(lookupKey, node);
    this.buckets[this.getBucket(node)] ??= node;
  }

  rehash(minimum: number): void {
    this.setBucketCount(Math.max(checkArrayLength(minimum), this.count + 1));
  }

  override remove(node: HashNode): void {
    super.remove(node);
    const { next, lookupKey, alike } = node;
    const bucket = this.getBucket(node);
    if (this.buckets[bucket] === node)
      this.buckets[bucket] =
        next instanceof HashNode && this.getBucket(next) === bucket ? next : undefined;
    let previous = this.nodesByKey.get(lookupKey) ?? null;
    if (previous !== node) {
      while (previous && previous.alike !== node) previous = previous.alike;
      if (previous) previous.alike = alike;
    } else if (next instanceof HashNode && next.lookupKey === lookupKey && next !== alike)
      this.promote(next, alike);
    else if (alike) this.nodesByKey.set(lookupKey, alike);
    else this.nodesByKey.delete(lookupKey);
  }

  override clear(): void {
    super.clear();
    this.nodesByKey.clear();
    this.buckets.fill(undefined);
  }

  /** Moves `node` to the front of the chain that starts at `first`. */
  private promote(node: HashNode, first: HashNode | null): void {
    let previous = first;
    while (previous && previous.alike !== node) previous = previous.alike;
    if (previous) [previous.alike, node.alike] = [node.alike, first];
    this.nodesByKey.set(node.lookupKey, node);
  }

  private createNode(lookupKey: LookupKey, value: unknown): HashNode {
    const node = new HashNode(value);
    node.lookupKey = lookupKey;
    node.alike = this.find(lookupKey);
    this.hasAlikeNodes ||= node.alike !== null;
    node.hash = node.alike?.hash ?? getHash(lookupKey);
    this.nodesByKey.set(lookupKey, node);
    return node;
  }

  private getBucket({ hash }: HashNode): number {
    return typeof hash === 'number'
      ? hash % this.bucketCount
      : Number(hash % BigInt(this.bucketCount));
  }

  private setBucketCount(minimum: number): void {
    const bucketCount = BUCKET_COUNTS.find((count) => count >= minimum) ?? minimum;
    if (bucketCount === this.bucketCount) return;
    this.countLimit = this.bucketCount = bucketCount;
    this.buckets = new Array(bucketCount);
    let node = this.header.next;
    super.clear();
    for (let previous: HashNode | null = null; node instanceof HashNode;) {
      const { next } = node;
      const bucket = this.getBucket(node);
      if (this.allowsDuplicates && previous && this.getBucket(previous) === bucket)
        this.link(node, previous.next);
      else this.buckets[bucket] = this.link(node, this.buckets[bucket] ?? this.header.next);
      [previous, node] = [node, next];
    }
  }
}

export function createNodeHashTable(allowsDuplicates: boolean): NodeHashTable {
  return new NodeHashTable(allowsDuplicates);
}
