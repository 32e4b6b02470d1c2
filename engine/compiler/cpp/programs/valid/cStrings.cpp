#include <iostream>
#include <cstring>
#include <cctype>
#include <cstdlib>
using namespace std;

int main() {
    char buffer[40] = "one", list[] = "a,b;;c";
    strcat(buffer, " two");
    char copy[40];
    strcpy(copy, buffer);
    copy[0] = toupper(copy[0]);
    cout << copy << strlen(copy) << sizeof(copy) << sizeof(list) << (strcmp(copy, buffer) < 0) << strchr(buffer, 't') << strstr(buffer, "ne") - buffer << endl;
    for (char *token = strtok(list, ",;"); token != NULL; token = strtok(NULL, ",;")) cout << '[' << token << ']';
    const char *names[] = {"zero", "one"};
    char table[2][8] = {"left", "right"};
    for (const char *p = names[1]; *p; p++) cout << *p << '.';
    cout << table[1] << atoi("123abc") << endl;
}
