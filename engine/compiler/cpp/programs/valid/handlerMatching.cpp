#include <iostream>
#include <stdexcept>

struct Error {};
struct ReadError : Error {};
struct WriteError : Error {};
struct TransferError : ReadError, WriteError {};

// The base is private, because a class defaults to that.
class HiddenError : std::exception {};

int main() {
    try { throw HiddenError(); }
    catch (const std::exception&) { std::cout << "private base\n"; }
    catch (const HiddenError&) { std::cout << "own class\n"; }

    try { throw TransferError(); }
    catch (const Error&) { std::cout << "ambiguous base\n"; }
    catch (const WriteError&) { std::cout << "unambiguous base\n"; }

    try { throw static_cast<ReadError*>(nullptr); }
    catch (Error* error) { std::cout << "null pointer to a base " << (error == nullptr) << '\n'; }

    const ReadError constant;
    try { throw &constant; }
    catch (Error*) { std::cout << "mutable pointer\n"; }
    catch (const Error*) { std::cout << "pointer to const\n"; }

    try { throw nullptr; }
    catch (int* pointer) { std::cout << "nullptr " << (pointer == nullptr) << '\n'; }
}
