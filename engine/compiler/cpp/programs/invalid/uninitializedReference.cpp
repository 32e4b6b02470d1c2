int main() {
    int &alias;
}
