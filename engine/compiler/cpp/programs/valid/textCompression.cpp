#include <bits/stdc++.h>
using namespace std;

namespace codec {

string encodeRuns(string_view text) {
    ostringstream out;
    for (auto it = text.begin(); it != text.end();) {
        auto end = find_if_not(it, text.end(), [c = *it](char other) { return other == c; });
        if (end - it > 1) out << end - it;
        out << *it;
        it = end;
    }
    return out.str();
}

vector<uint16_t> encodeLzw(const string &text) {
    unordered_map<string, uint16_t> table;
    table.reserve(512);
    for (int i = 0; i <= UCHAR_MAX; i++) table[string(1, char(i))] = i;
    vector<uint16_t> codes;
    string prefix;
    for (char c : text) {
        if (table.count(prefix + c)) {
            prefix += c;
            continue;
        }
        codes.push_back(table[prefix]);
        table[prefix + c] = table.size();
        prefix = c;
    }
    codes.push_back(table[prefix]);
    return codes;
}

string decodeLzw(const vector<uint16_t> &codes) {
    vector<string> table(256);
    generate(table.begin(), table.end(), [next = 0]() mutable { return string{static_cast<char>(next++)}; });
    string text, previous;
    for (auto code : codes) {
        string entry = code < table.size() ? table[code] : previous + previous[0];
        if (!previous.empty()) table.push_back(previous + entry.front());
        text += previous = entry;
    }
    return text;
}

pair<string, size_t> transform(const string &text) {
    vector<size_t> starts(text.size());
    iota(starts.begin(), starts.end(), size_t{0});
    const string doubled = text + text;
    sort(starts.begin(), starts.end(), [&doubled, n = text.size()](size_t a, size_t b) {
        return doubled.compare(a, n, doubled, b, n) < 0;
    });
    string last;
    last.reserve(text.size());
    for (size_t start : starts) last.push_back(doubled[start + text.size() - 1]);
    return make_pair(last, distance(starts.begin(), find(starts.begin(), starts.end(), 0)));
}

string encodeBase64(const unsigned char *bytes, size_t length) {
    constexpr char alphabet[] = "ABCDEFGHIJKLMNOPQRSTUVWXYZ"
                                "abcdefghijklmnopqrstuvwxyz0123456789+/";
    string out;
    int buffer = 0, bits = -6;
    while (length--) {
        buffer = (buffer << 8 | *bytes++) & 0xFFFF;
        for (bits += 8; bits >= 0; bits -= 6) out.push_back(alphabet[(buffer >> bits) & 0x3F]);
    }
    if (bits > -6) out += alphabet[((buffer << 8) >> (bits + 8)) & 0x3F];
    out.resize((out.size() + 3) / 4 * 4, '=');
    return out;
}

}  // namespace codec

int main() {
    const string text = "banana_bandana_banana";
    auto [sorted, index] = codec::transform(text);
    cout << sorted << ' ' << index << ' ' << codec::encodeRuns(sorted) << '\n';
    const auto codes = codec::encodeLzw(text);
    copy(codes.begin(), codes.end(), ostream_iterator<int>{cout, ","});
    cout << (codec::decodeLzw(codes) == text ? " same" : " different") << '\n';
    cout << codec::encodeBase64(reinterpret_cast<const unsigned char *>("héllo!!"), 8) << '\n';
}
