#include <iostream>
#include <memory>
#include <string>
#include <map>
#include <cctype>
#include <stdexcept>
#include <cmath>
#include <vector>

using Environment = std::map<std::string, double>;

struct Expression {
    virtual ~Expression() = default;
    virtual double evaluate(const Environment &) const = 0;
};
using Pointer = std::unique_ptr<Expression>;

struct Number final : Expression {
    double value;
    Number(double v) : value{v} {}
    double evaluate(const Environment &) const override { return value; }
};

struct Variable : Expression {
    std::string name;
    Variable(std::string n) : name(std::move(n)) {}
    double evaluate(const Environment &environment) const override {
        if (auto it = environment.find(name); it != environment.cend()) return it->second;
        throw std::runtime_error{"unknown variable " + name};
    }
};

struct Binary : Expression {
    char op;
    Pointer left, right;
    Binary(char o, Pointer l, Pointer r) : op(o), left(std::move(l)), right(std::move(r)) {}
    double evaluate(const Environment &environment) const override {
        const double a = left->evaluate(environment), b = right->evaluate(environment);
        switch (op) {
            case '+': return a + b;
            case '-': return a - b;
            case '*': return a * b;
            case '^': return std::pow(a, b);
        }
        return b != 0 ? a / b : throw std::domain_error("division by zero");
    }
};

class Parser {
public:
    explicit Parser(const char *text) : cursor(text) {}

    Pointer parse(std::size_t level = 0) {
        if (level == levels.size()) return parsePrimary();
        auto result = parse(level + 1);
        while (peek() && levels[level].find(peek()) != std::string::npos) {
            char op = *cursor++;
            result = std::make_unique<Binary>(op, std::move(result), parse(level + 1));
        }
        return result;
    }

private:
    char peek() {
        while (std::isspace(static_cast<unsigned char>(*cursor))) ++cursor;
        return *cursor;
    }

    Pointer parsePrimary() {
        if (peek() == '(') {
            ++cursor;
            Pointer inner = parse();
            if (*cursor++ != ')') throw std::invalid_argument("missing )");
            return inner;
        }
        const char *start = cursor;
        while (std::isalnum(*cursor) || *cursor == '.') ++cursor;
        std::string word(start, cursor - start);
        if (std::isdigit(word[0])) return Pointer(new Number(std::stod(word)));
        return std::make_unique<Variable>(word);
    }

    const char *cursor;
    static const std::vector<std::string> levels;
};

const std::vector<std::string> Parser::levels{"+-", "*/", "^"};

int main() {
    const Environment environment{{"x", 3}, {"pi", 3.14159}};
    for (std::string line; std::getline(std::cin, line);) {
        try {
            std::cout << line << " = " << Parser(line.c_str()).parse()->evaluate(environment) << '\n';
        } catch (const std::logic_error &error) {
            std::cout << "logic: " << error.what() << '\n';
        } catch (const std::exception &error) {
            std::cout << error.what() << '\n';
        }
    }
}
