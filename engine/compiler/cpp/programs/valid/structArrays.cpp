#include <iostream>
#include <cstring>
#include <iomanip>
using namespace std;

struct Date { int day, month; };
struct student { char name[20]; int roll; float marks; Date born; } s[3];
student best(student *all, int n) {
    student top = *all;
    for (student *p = all + 1; p != all + n; ++p) if (p->marks > top.marks) top = *p;
    return top;
}
int main() {
    for (int i = 0; i < 2; ++i) {
        s[i].roll = i + 1;
        cin.getline(s[i].name, sizeof(s[i].name));
        cin >> s[i].marks >> s[i].born.day;
        cin.ignore();
    }
    s[2] = {"Zed", 3, 71.5, {1, 2}};
    cout << best(s, 3).name << fixed << setprecision(1) << best(s, 3).marks << s[1].born.day << sizeof(student) << endl;
}
