#include <iostream>
#include <map>
#include <string>
#include <variant>
#include <vector>
#include <memory>
#include <sstream>
#include <type_traits>

struct Json;
using Array = std::vector<Json>;
using Object = std::map<std::string, Json>;

struct Json {
    std::variant<std::nullptr_t, bool, double, std::string, Array, Object> value;
};

class Reader {
    std::istringstream input;

    std::string readString() {
        std::string text;
        std::getline(input, text, '"');
        return text;
    }

    char readSymbol() {
        char symbol = 0;
        input >> symbol;
        return symbol;
    }

public:
    Reader(const std::string &text) : input(text) {}

    Json read() {
        switch (const char first = readSymbol()) {
            case '"':
                return {readString()};
            case '[': {
                Array items;
                do items.push_back(read());
                while (readSymbol() == ',');
                return {std::move(items)};
            }
            case '{': {
                Object members;
                do {
                    readSymbol();
                    auto key = readString();
                    readSymbol();
                    members[key] = read();
                } while (readSymbol() == ',');
                return Json{members};
            }
            case 'n':
                input.ignore(3);
                return {};
            case 't':
            case 'f':
                input.ignore(first == 't' ? 3 : 4);
                return {first == 't'};
            default:
                double number;
                input.putback(first) >> number;
                return {number};
        }
    }
};

void write(const Json &json, int depth = 0) {
    const std::string indent(depth * 2, ' ');
    std::visit(
        [&](const auto &value) {
            using T = std::decay_t<decltype(value)>;
            if constexpr (std::is_same_v<T, Array>) {
                for (const Json &item : value) {
                    std::cout << '\n' << indent << "- ";
                    write(item, depth + 1);
                }
            } else if constexpr (std::is_same_v<T, Object>) {
                for (const auto &[key, item] : value) {
                    std::cout << '\n' << indent << key << ": ";
                    write(item, depth + 1);
                }
            } else {
                std::cout << std::boolalpha << value;
            }
        },
        json.value);
}

int main() {
    write(Reader(R"({"name": "lamp", "tags": ["a", null, {"on": true}], "watts": 1.5e1})").read());
}
