import { emitProgram } from '@glowsmith/engine/compiler/backEnd/emitProgram';
import { formatProblem } from '@glowsmith/engine/compiler/diagnostics/describeProblem';
import { javaFrontEnd } from '@glowsmith/engine/compiler/java/javaFrontEnd';

const PATH = 'scripts/Hero.java';

const SOURCE = `import java.util.*;
import java.util.stream.*;
public class Hero extends Script {
  record Score(String name, long points) {}
  enum Mood { CALM, ANGRY }
  public float speed = 0.1f;
  public Mood mood = Mood.ANGRY;
  static final String LIMITS = (-1L >>> 3) + " " + 1e21 + " " + 0x1p-60;
  final List<Score> scores = List.of(new Score("Ada", 1L << 40), new Score("ليلى", 5));
  @Override public void update(double deltaTime) {
    getElement().moveBy(Vector3.RIGHT.multiply(speed * deltaTime));
    scores.stream().collect(Collectors.groupingBy(Score::name, TreeMap::new, Collectors.summingLong(score -> score.points())))
      .forEach((name, points) -> Game.log(String.format("%8s: %,d %s", name, points, LIMITS)));
    waitSeconds(switch (mood) { case CALM -> 2; case ANGRY -> 1; });
  }
}`;

function createInput(source: string) {
  return { files: [{ path: PATH, source }], target: 'game' } as const;
}

function listProblems(source: string): string[] {
  return javaFrontEnd
    .check(createInput(source))
    .map((diagnostic) => formatProblem(diagnostic, 'ar'));
}

export function run() {
  const { program } = javaFrontEnd.compile(createInput(SOURCE));
  if (!program) throw new Error(listProblems(SOURCE).join('\n'));
  return {
    code: emitProgram(program),
    fields: javaFrontEnd.listScriptFields(createInput(SOURCE), PATH),
    typeError: listProblems(SOURCE.replace('0.1f', '0.1')),
    deepNesting: listProblems(`class A { int a = ${'('.repeat(2000)}1${')'.repeat(2000)}; }`),
  };
}
