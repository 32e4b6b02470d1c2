void run() {}
void run() {}
int main() {}
