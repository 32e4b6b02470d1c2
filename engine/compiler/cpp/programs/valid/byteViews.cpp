#include <cstdint>
#include <cstring>
#include <iostream>

int sumBytes(const void* data, int count) {
    int total = 0;
    for (int i = 0; i < count; i++) total += static_cast<const std::uint8_t*>(data)[i];
    return total;
}

int main() {
    int words[] = {0x01020304, -1};
    auto* bytes = reinterpret_cast<unsigned char*>(words + 1);
    bytes[0] = 0;
    std::cout << +bytes[-1] << ' ' << words[1] << ' ' << sumBytes("\xff\x01", 2) << '\n';

    double real = 2;
    std::uint64_t bits;
    std::memcpy(&bits, &real, sizeof bits);
    std::cout << std::hex << bits << std::dec << ' ' << sizeof(wchar_t) << ' ' << L'é' << '\n';

    double huge = 1e10, negative = -5;
    std::cout << int(huge) << ' ' << unsigned(negative) << ' ' << (long long)(huge * huge) << '\n';
}
