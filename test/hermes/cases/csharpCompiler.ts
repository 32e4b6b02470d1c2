import { emitProgram } from '@glowsmith/engine/compiler/backEnd/emitProgram';
import { csharpFrontEnd } from '@glowsmith/engine/compiler/csharp/csharpFrontEnd';
import { formatProblem } from '@glowsmith/engine/compiler/diagnostics/describeProblem';

const PATH = 'scripts/Hero.cs';

const SOURCE = `public class Hero : Script {
  record Score(string Name, long Points);
  public float speed = 0.1f;
  const ulong Mask = ulong.MaxValue >> 3;
  readonly List<Score> scores = new() { new("Ada", 1L << 40), new("ليلى", 5) };
  public override void Update(float deltaTime) {
    Element.Position += Vector3.Right * speed * deltaTime;
    foreach (var (name, points) in scores.OrderBy(score => score.Points)) Game.Log($"{name,8}: {points:N0} {Mask} {1.5m}");
    Wait(1);
  }
}`;

function createInput(source: string) {
  return { files: [{ path: PATH, source }], target: 'game' } as const;
}

export function run() {
  const { program } = csharpFrontEnd.compile(createInput(SOURCE));
  if (!program) throw new Error('The script does not compile');
  const listProblems = (source: string) =>
    csharpFrontEnd.check(createInput(source)).map((diagnostic) => formatProblem(diagnostic, 'ar'));
  return {
    code: emitProgram(program),
    fields: csharpFrontEnd.listScriptFields(createInput(SOURCE), PATH),
    typeError: listProblems(SOURCE.replace('0.1f', '0.1')),
    deepNesting: listProblems(`class A { int a = ${'('.repeat(2000)}1${')'.repeat(2000)}; }`),
    longChain: listProblems(`class A { string Join(int a) => ""${' + a'.repeat(240)}; }`),
  };
}
