class Safe { int code = 1; };
int main() {
    Safe safe;
    return safe.code;
}
