int main() {
    Widget widget;
}
