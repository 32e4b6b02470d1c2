import { expect, test } from '@jest/globals';

import { listTypingGaps } from '../testing/listTypingGaps';
import { cppFrontEnd } from './cppFrontEnd';

const PATH = 'scripts/Hero.cpp';

function writeScript(statement) {
  return `using namespace glowsmith;
using namespace std;
enum class Mood { calm, angry };
struct Bag { int coins; Mood mood; Bag* next; bool has(int count) const; };
class Hero : public Script {
  Bag bag; vector<Bag> bags; map<string, Bag> named;
  void heal(int amount) {}
  int count() {
    ${statement}
  }
};`;
}

test.each([
  'if (element().get_position().x > 1 && bag.next->has(2)) bag.coins++; else bag.coins--;',
  'while (bag.has(bags.size())) { heal(bag.coins); }',
  'do { heal(bag.coins); } while (bag.has(1));',
  'for (int i = bag.coins; i < bags.size(); i += bag.coins) heal(bags[i].coins);',
  'for (auto it = named.begin(); it != named.end(); ++it) heal(it->second.coins);',
  'for (const auto& [name, item] : this->named) heal(item.coins + name.size());',
  'for (std::string word : std::vector<std::string>(bag.coins)) word.clear();',
  'switch (bag.mood) { case Mood::calm: heal(bag.coins); }',
  'return bag.has(1) ? bag.coins : bag.next->coins;',
  'std::vector<std::string> words{element().get_name(), std::to_string(bag.coins)};',
  'Vector3 step(bag.coins, Vector3::up().y);',
  'auto total = static_cast<std::size_t>(bag.coins) + std::sqrt(2);',
  'std::sort(bags.begin(), bags.end(), [](const Bag& a, const Bag& b) { return a.coins < b.coins; });',
  'std::for_each(bags.begin(), bags.end(), [](auto& item) { item.coins = 0; });',
  'std::cout << bag.coins << std::endl;',
  'try { heal(bag.coins); } catch (const std::exception& error) { Game::log(error.what()); }',
])('completion and signature help follow the typing of %s', (statement) => {
  expect(listTypingGaps(cppFrontEnd, PATH, writeScript(statement))).toEqual([]);
});

test('a missing body is reported as a missing statement', () => {
  const files = [{ path: PATH, source: writeScript('if (bag.has(1))') }];
  expect(cppFrontEnd.check({ files, target: 'game' })[0].code).toBe('expectedStatement');
});
