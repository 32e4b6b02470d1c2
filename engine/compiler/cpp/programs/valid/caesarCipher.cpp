#include <iostream>
#include <cstdint>
#include <string>
using namespace std;

string encrypt(string text, int s) {
    string result = "";
    for (int i = 0; i < text.length(); i++) {
        if (isupper(text[i])) result += char(int(text[i] + s - 65) % 26 + 65);
        else if (islower(text.at(i))) result += (text[i] - 'a' + s) % 26 + 'a';
        else result.append(1, text[i]);
    }
    return result;
}
uint32_t checksum(const std::string &data) {
    uint32_t crc = 0xFFFFFFFFu;
    for (unsigned char byte : data) {
        crc ^= byte;
        for (int k = 0; k < 8; k++) crc = (crc >> 1) ^ (0xEDB88320 & -(crc & 1));
    }
    return ~crc;
}
int main() { cout << encrypt("Attack at Dawn!", 4) << ' ' << hex << checksum("é123"); }
