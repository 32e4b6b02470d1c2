#include <iostream>
#include <vector>
#include <unordered_map>
#include <functional>
#include <sstream>
#include <cstdint>
#include <stack>
using namespace std;

enum Opcode : uint8_t { PUSH, LOAD, STORE, BINARY, JUMP_IF_ZERO, JUMP, PRINT, HALT };

struct Instruction {
    Opcode opcode;
    int32_t operand;
    string label;
};

class Machine {
    typedef int32_t (*Operation)(int32_t, int32_t);
    static const unordered_map<char, Operation> operations;

    vector<Instruction> program;
    unordered_map<string, size_t> labels;
    stack<int32_t, vector<int32_t>> values;
    int32_t registers[26] = {};

    int32_t pop() {
        if (values.empty()) throw underflow_error("empty stack");
        auto value = values.top();
        values.pop();
        return value;
    }

public:
    void assemble(istream &source) {
        for (string word; source >> word;) {
            const string rest = word.substr(1);
            if (word.back() == ':') labels.insert({word.substr(0, word.size() - 1), program.size()});
            else if (isdigit(word.front())) program.push_back({PUSH, stoi(word)});
            else if (operations.count(word[0])) program.push_back({BINARY, word[0]});
            else if (word[0] == '=') program.push_back({STORE, rest[0] - 'a'});
            else if (word[0] == '?' || word[0] == '@') program.push_back({word[0] == '?' ? JUMP_IF_ZERO : JUMP, 0, rest});
            else if (word == ".") program.push_back({PRINT});
            else program.push_back(Instruction{LOAD, word[0] - 'a', ""});
        }
        program.push_back({HALT, 0, {}});
    }

    unsigned run() {
        unsigned steps = 0;
        for (auto ip = program.begin();; ++steps) {
            const auto &[opcode, operand, label] = *ip++;
            switch (opcode) {
                case PUSH:
                    values.push(operand);
                    continue;
                case LOAD:
                    values.push(registers[operand]);
                    break;
                case STORE:
                    registers[operand] = pop();
                    break;
                case BINARY: {
                    int32_t right = pop();
                    values.push(operations.at(operand)(pop(), right));
                } break;
                case JUMP_IF_ZERO:
                    if (pop()) break;
                    [[fallthrough]];
                case JUMP:
                    ip = program.begin() + labels[label];
                    break;
                case PRINT:
                    cout << pop() << ' ';
                    break;
                default:
                    goto finished;
            }
        }
    finished:
        return steps;
    }
};

const unordered_map<char, Machine::Operation> Machine::operations = {
    {'+', [](int32_t a, int32_t b) { return a + b; }},
    {'-', [](int32_t a, int32_t b) { return a - b; }},
    {'*', [](int32_t a, int32_t b) { return a * b; }},
};

int main() {
    for (const char *text : {"1 =f 6 =n top: n ?end f n * =f f . n 1 - =n @top end:", "1 +"}) {
        Machine machine;
        istringstream source(text);
        machine.assemble(source);
        try {
            cout << machine.run() << " steps" << endl;
        } catch (runtime_error &error) {
            cout << error.what() << endl;
        }
    }
}
