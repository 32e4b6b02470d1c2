import { listTypingGaps } from '../testing/listTypingGaps';
import { csharpFrontEnd } from './csharpFrontEnd';

const path = 'scripts/Hero.cs';

function writeScript(statements) {
  return `class Hero : Script {
    List<Element> targets = Scene.ListByTag("coin").ToList();
    void Start() {
      ${statements}
    }
  }`;
}

test.each([
  ['if', 'if (Element.Position.X > Math.Abs(1)) {} else if (Input.IsKeyDown("a")) return;'],
  ['while', 'while (targets.Count > Math.Abs(1)) targets.Clear();'],
  ['do', 'do {\n targets.Clear();\n } while (targets.Any());'],
  [
    'for',
    'for (int index = Math.Abs(targets.Count); index < targets.Count; index += targets.Count) {}',
  ],
  ['foreach', 'foreach (var target in targets.Where(item => item.HasTag("a"))) target.Destroy();'],
  [
    'switch',
    'switch (DateTime.Now.DayOfWeek) {\n case DayOfWeek.Monday when targets.Any():\n targets.Clear();\n break;\n }',
  ],
  [
    'a switch expression',
    'int count = DateTime.Now.DayOfWeek switch {\n DayOfWeek.Monday => targets.Count,\n _ => 0\n };',
  ],
  [
    'try',
    'try {\n targets.Clear();\n } catch (Exception error) when (error.Message != "") {\n Game.Log(error.Message);\n }',
  ],
  [
    'using and lock',
    'using (var items = targets.GetEnumerator()) lock (items.Current) items.MoveNext();',
  ],
  ['a conditional', 'float speed = targets.Any() ? Element.Position.X : Element.Position.Y;'],
  [
    'a conditional access',
    'var name = targets.FirstOrDefault()?.Name ?? targets[targets.Count - 1].Name;',
  ],
  ['a cast and a pattern', 'if ((int)Element.Position.X is var x && x.CompareTo(1) > 0) return;'],
  [
    'initializers',
    'var point = new Vector3 { X = Element.Position.X };\n int[] counts = { targets.Count };\n List<int> more = [targets.Count];',
  ],
  ['a tuple', 'var (x, y) = (Element.Position.X, Element.Position.Y);'],
  ['a lambda', 'targets.ForEach(target => {\n if (target.HasTag("a")) target.Destroy();\n });'],
  ['a local function', 'int Count() {\n return targets.Count;\n }'],
  [
    'a query',
    'var names = from target in targets.Take(2) where target.HasTag("a") orderby target.Name select target.Name;',
  ],
  ['an interpolated string', 'Game.Log($"{Element.Name} at {Math.Round(Element.Position.X)}");'],
])('completion and signature help work while typing %s', (_construct, statements) => {
  const source = writeScript(statements);
  expect(csharpFrontEnd.compile({ files: [{ path, source }], target: 'game' }).diagnostics).toEqual(
    [],
  );
  expect(listTypingGaps(csharpFrontEnd, path, source)).toEqual([]);
});

test('a branch without a body reports that a statement is expected', () => {
  const files = [{ path, source: writeScript('if (targets.Any())') }];
  expect(csharpFrontEnd.compile({ files, target: 'game' }).diagnostics).toMatchObject([
    { code: 'expectedStatement' },
  ]);
});
