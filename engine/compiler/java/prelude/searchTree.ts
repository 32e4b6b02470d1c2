/**
 * The red-black tree of a `TreeMap`. It has the shape of the JVM's, so even an inconsistent
 * comparator gives the same result. Each case is written once, for the side that a flag selects.
 */
export const SEARCH_TREE = `package java.util;

final class TreeNode<K, V> extends AbstractMap.SimpleEntry<K, V> {
  TreeNode<K, V> parent, left, right;
  boolean isRed;
  TreeNode(K key, V value, TreeNode<K, V> parent) { super(key, value); this.parent = parent; }
  TreeNode<K, V> getChild(boolean isRight) { return isRight ? right : left; }
  void setChild(boolean isRight, TreeNode<K, V> child) {
    if (isRight) right = child;
    else left = child;
    if (child != null) child.parent = this;
  }
  TreeNode<K, V> getOutermost(boolean isRight) { TreeNode<K, V> node = this; while (node.getChild(isRight) != null) node = node.getChild(isRight); return node; }
  TreeNode<K, V> findNeighbor(boolean isRight) {
    if (getChild(isRight) != null) return getChild(isRight).getOutermost(!isRight);
    TreeNode<K, V> node = this;
    while (node.parent != null && node.parent.getChild(isRight) == node) node = node.parent;
    return node.parent;
  }
}

final class SearchTree<K, V> {
  final Comparator<? super K> order;
  TreeNode<K, V> root;
  int size, modCount;
  // The key under which the latest node was inserted, before any rotation.
  K latestParentKey;
  SearchTree(Comparator<? super K> order) { this.order = order; }

  TreeNode<K, V> findNode(Object key) {
    if (order == null) Objects.requireNonNull(key);
    for (TreeNode<K, V> node = root; node != null; ) {
      int comparison = Helpers.compareWith(order, key, node.key);
      if (comparison == 0) return node;
      node = node.getChild(comparison > 0);
    }
    return null;
  }
  TreeNode<K, V> findNeighbor(K key, boolean isRight, boolean isInclusive) {
    TreeNode<K, V> nearest = null;
    for (TreeNode<K, V> node = root; node != null; ) {
      int comparison = Helpers.compareWith(order, key, node.key);
      if (comparison == 0 && isInclusive) return node;
      boolean isBeyond = isRight ? comparison < 0 : comparison > 0;
      if (isBeyond) nearest = node;
      node = node.getChild(isRight != isBeyond);
    }
    return nearest;
  }

  V put(K key, V value) {
    if (root == null) Helpers.compareWith(order, key, key);
    else if (order == null) Objects.requireNonNull(key);
    TreeNode<K, V> parent = null;
    int comparison = 0;
    for (TreeNode<K, V> node = root; node != null; node = node.getChild(comparison > 0)) {
      comparison = Helpers.compareWith(order, key, node.key);
      if (comparison == 0) return node.setValue(value);
      parent = node;
    }
    TreeNode<K, V> added = new TreeNode<K, V>(key, value, parent);
    if (parent == null) root = added;
    else { parent.setChild(comparison > 0, added); latestParentKey = parent.key; }
    balanceInsertion(added);
    size++;
    modCount++;
    return null;
  }
  // A node with two children takes the entry of its successor, which is unlinked in its place.
  void remove(TreeNode<K, V> node) {
    if (node.left != null && node.right != null) {
      TreeNode<K, V> successor = node.findNeighbor(true);
      node.key = successor.key;
      node.value = successor.value;
      node = successor;
    }
    TreeNode<K, V> child = node.left != null ? node.left : node.right;
    if (child != null) child.isRed = false;
    else if (!node.isRed) balanceRemoval(node);
    replaceNode(node, child);
    size--;
    modCount++;
  }
  void clear() { root = null; size = 0; modCount++; }

  private static boolean isRed(TreeNode node) { return node != null && node.isRed; }
  private void replaceNode(TreeNode<K, V> node, TreeNode<K, V> replacement) {
    if (node.parent != null) node.parent.setChild(node.parent.right == node, replacement);
    else if ((root = replacement) != null) root.parent = null;
  }
  // Moves the node up into the place of its parent.
  private void rotate(TreeNode<K, V> node) {
    TreeNode<K, V> parent = node.parent;
    boolean isRight = parent.right == node;
    replaceNode(parent, node);
    parent.setChild(isRight, node.getChild(!isRight));
    node.setChild(!isRight, parent);
  }
  private void balanceInsertion(TreeNode<K, V> node) {
    for (node.isRed = true; isRed(node.parent); ) {
      TreeNode<K, V> parent = node.parent, grandparent = parent.parent, uncle = grandparent.getChild(grandparent.left == parent);
      grandparent.isRed = true;
      if (isRed(uncle)) { parent.isRed = uncle.isRed = false; node = grandparent; continue; }
      if ((parent.right == node) != (grandparent.right == parent)) rotate(parent = node);
      parent.isRed = false;
      rotate(parent);
      break;
    }
    root.isRed = false;
  }
  private void balanceRemoval(TreeNode<K, V> node) {
    for (; node != root && !node.isRed; node = node.parent) {
      TreeNode<K, V> parent = node.parent;
      boolean isLeft = parent.left == node;
      TreeNode<K, V> sibling = parent.getChild(isLeft);
      if (sibling.isRed) { sibling.isRed = false; parent.isRed = true; rotate(sibling); sibling = parent.getChild(isLeft); }
      sibling.isRed = true;
      if (!isRed(sibling.left) && !isRed(sibling.right)) continue;
      if (!isRed(sibling.getChild(isLeft))) rotate(sibling = sibling.getChild(!isLeft));
      sibling.isRed = parent.isRed;
      parent.isRed = sibling.getChild(isLeft).isRed = false;
      rotate(sibling);
      return;
    }
    node.isRed = false;
  }
}
`;
