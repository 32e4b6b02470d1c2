import { listTypingGaps } from '../testing/listTypingGaps';
import { javaFrontEnd } from './javaFrontEnd';

const path = 'Hero.java';

function writeScript(statements) {
  return `import java.util.*;
import java.util.stream.*;

public class Hero extends Script {
    enum Mood { CALM, ANGRY }
    List<Element> targets = new ArrayList<>();
    double limit = Math.abs(Math.PI);

    @Override
    public void update(double deltaTime) {
        ${statements}
    }
}`;
}

test.each([
  ['an if head', 'if (getElement().getPosition().x > 0 && targets.isEmpty()) return;'],
  ['an else-if head', 'if (limit > 0) return;\nelse if (targets.isEmpty()) targets.clear();'],
  ['a while head', 'while (targets.size() > Math.max(1, 2)) targets.remove(0);'],
  ['a do-while condition', 'do { targets.remove(0); } while (targets.size() > 1);'],
  ['a for head', 'for (int i = targets.size(); i > Math.abs(limit); i -= Math.abs(1)) {}'],
  ['a for-each head', 'for (Element target : targets.subList(0, 1)) target.destroy();'],
  ['a switch', 'switch (getElement().getName().trim()) { case "a": targets.clear(); }'],
  [
    'a switch expression',
    'int size = switch (Mood.CALM) { case CALM -> targets.size(); default -> 0; };',
  ],
  ['arguments', 'Game.log(String.format("%d", Math.max(targets.size(), 1)));'],
  ['a conditional', 'int size = targets.isEmpty() ? Math.abs(1) : targets.size();'],
  [
    'an array',
    'int[] sizes = { targets.size(), new int[targets.size()].length };\nsizes[targets.size()]++;',
  ],
  [
    'a lambda',
    'targets.stream().filter(target -> target.getName().isEmpty()).forEach(target -> { target.destroy(); });',
  ],
  ['a method reference', 'targets.stream().map(Element::getName).collect(Collectors.toList());'],
  ['a returned value', 'Comparator<String> order = (a, b) -> { return a.length() - b.length(); };'],
  [
    'a pattern',
    'Object value = null;\nif (value instanceof String text && text.isEmpty()) text.trim();',
  ],
  [
    'a try statement',
    'try (Scanner lines = new Scanner(getElement().getName())) { lines.next(); } catch (Exception error) { error.getMessage(); }',
  ],
  [
    'an anonymous class',
    'Runnable task = new Runnable() { public void run() { targets.clear(); } };',
  ],
  ['a throw statement', 'throw new IllegalStateException(getElement().getName());'],
])('completion and signature help work while typing %s', (_construct, statements) => {
  const source = writeScript(statements);
  expect(javaFrontEnd.check({ files: [{ path, source }], target: 'game' })).toEqual([]);
  expect(listTypingGaps(javaFrontEnd, path, source)).toEqual([]);
});
