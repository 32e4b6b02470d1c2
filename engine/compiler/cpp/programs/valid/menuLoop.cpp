#include <iostream>
using namespace std;

int queue[3], front = -1, rear = -1;
void insert() {
    int value;
    cin >> value;
    if ((rear + 1) % 3 == front) { cout << "Overflow" << endl; return; }
    if (front == -1) front = 0;
    queue[rear = (rear + 1) % 3] = value;
}
int main() {
    int choice;
    do {
        cout << "Enter your choice : ";
        cin >> choice;
        switch (choice) {
            case 1: insert(); break;
            case 2: int i; for (i = front; i <= rear; i++) cout << queue[i] << " "; break;
            case 4: cout << "Exit" << endl; break;
            default: cout << "Invalid choice" << endl;
        }
    } while (choice != 4);
}
