int main() {
    break;
}
