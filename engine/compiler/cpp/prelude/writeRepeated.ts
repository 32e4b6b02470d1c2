import { writeEach } from '../../classModel/writeRepeated';

export { writeEach };

/** The comparisons of `a` and `b` that follow from `==` and `<`. */
export const DERIVED_COMPARISONS = {
  '!=': '!(a == b)',
  '>': 'b < a',
  '<=': '!(b < a)',
  '>=': '!(a < b)',
};

export const COMPARISONS = ['==', '!=', '<', '>', '<=', '>='];

/** Writes the six comparison operators of `type` from two expressions of `a` and `b`. */
export function writeComparisons(
  header: string,
  type: string,
  isEqual: string,
  isLess: string,
): string {
  const results = { '==': isEqual, '<': isLess, ...DERIVED_COMPARISONS };
  return writeEach(
    Object.entries(results),
    ([operator, result]) =>
      `${header} bool operator${operator}(const ${type}& a, const ${type}& b) { return ${result}; }`,
  );
}

/** Writes the operators and the `swap` function of a container. */
export function writeContainerOperators(header: string, type: string): string {
  return `${writeComparisons(header, type, 'a.size() == b.size() && std::equal(a.begin(), a.end(), b.begin())', 'std::lexicographical_compare(a.begin(), a.end(), b.begin(), b.end())')}
    ${header} void swap(${type}& a, ${type}& b) { a.swap(b); }`;
}

/** Writes a member in its mutable and its constant form. `CONST` and `ITERATOR` stand for what differs. */
export function writeConstOverloads(members: string): string {
  return (
    members.replace(/CONST/g, '').replace(/ITERATOR/g, 'iterator') +
    members.replace(/CONST/g, 'const').replace(/ITERATOR/g, 'const_iterator')
  );
}

/** The members that follow from `begin`, `end`, `iterator` and `const_iterator`. */
export const ITERATION_MEMBERS = `
  typedef size_t size_type;
  typedef long difference_type;
  typedef value_type& reference;
  typedef const value_type& const_reference;
typedef value_type* pointer;
  typedef std::reverse_iterator<iterator> reverse_iterator;
  typedef std::reverse_iterator<const_iterator> const_reverse_iterator;
  const_iterator cbegin() const { return begin(); }
  const_iterator cend() const { return end(); }
  ${writeConstOverloads(`std::reverse_iterator<ITERATOR> rbegin() CONST { return std::reverse_iterator<ITERATOR>(end()); }
  std::reverse_iterator<ITERATOR> rend() CONST { return std::reverse_iterator<ITERATOR>(begin()); }`)}
  const_reverse_iterator crbegin() const { return rbegin(); }
  const_reverse_iterator crend() const { return rend(); }`;

/** Writes `basic_string` and its like, which exist only for `char`. */
export function writeCharacterAliases(names: string[]): string {
  return writeEach(
    names,
    (name) =>
      `template <class C = char, class Traits = char_traits<char>, class Allocator = allocator<char>> using basic_${name} = enable_if_t<__is_same<C, char>() && __is_same<Traits, char_traits<char>>(), ${name}>;`,
  );
}
