#include <iostream>
#include <vector>
#include <string>
using namespace std;

struct Team {
    string name;
    int scores[3];
    vector<int> history;
};
Team renamed(Team team) {
    team.name += "!";
    team.scores[0] = 99;
    return team;
}
int main() {
    Team first{"red", {1, 2, 3}, {4}};
    Team second = first, third;
    second.history.push_back(5);
    third = renamed(second);
    vector<Team> teams(2, first);
    teams[0].scores[1] = 7;
    cout << first.name << first.scores[0] << first.history.size() << ' ' << third.name << third.scores[0] << third.history.size();
    cout << ' ' << teams[0].scores[1] << teams[1].scores[1] << endl;
}
