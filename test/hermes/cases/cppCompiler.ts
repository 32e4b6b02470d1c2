import { emitProgram } from '@glowsmith/engine/compiler/backEnd/emitProgram';
import { cppFrontEnd } from '@glowsmith/engine/compiler/cpp/cppFrontEnd';
import { formatProblem } from '@glowsmith/engine/compiler/diagnostics/describeProblem';

const PATH = 'scripts/Hero.cpp';

const SOURCE = `#include <glowsmith.h>
#define TWICE(x) ((x) * 2)
using namespace glowsmith;
class Hero : public Script {
  static constexpr unsigned long long mask = ULLONG_MAX >> 3;
  std::map<std::string, long long> scores{{"Ada", 1LL << 40}, {"ليلى", 5}};
public:
  float speed = 0.1f;
  void update(double delta_time) override {
    element().set_position(element().get_position() + Vector3::right() * TWICE(speed) * delta_time);
    auto copy = std::make_shared<std::vector<int>>(3, 1);
    std::sort(copy->begin(), copy->end(), [](auto a, auto b) { return a > b; });
    for (const auto& [name, points] : scores) std::cout << name << std::setw(8) << (points & mask) << R"(!)" << std::endl;
    wait(1);
  }
};`;

function createInput(source: string) {
  return { files: [{ path: PATH, source }], target: 'game' } as const;
}

export function run() {
  const { program } = cppFrontEnd.compile(createInput(SOURCE));
  if (!program) throw new Error('The script does not compile');
  const listProblems = (source: string) =>
    cppFrontEnd.check(createInput(source)).map((diagnostic) => formatProblem(diagnostic, 'ar'));
  return {
    code: emitProgram(program),
    fields: cppFrontEnd.listScriptFields(createInput(SOURCE), PATH),
    typeError: listProblems(SOURCE.replace('0.1f', '"fast"')),
    deepNesting: listProblems(`int a = ${'('.repeat(2000)}1${')'.repeat(2000)};`),
    longChain: listProblems(`int sum(int a) { return 0${' + a'.repeat(200)}; }`),
  };
}
