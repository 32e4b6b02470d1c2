enum class Color { Red };
int main() {
    int code = Color::Red;
}
