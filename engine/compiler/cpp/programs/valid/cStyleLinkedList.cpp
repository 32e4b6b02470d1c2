#include <stdio.h>
#include <stdlib.h>

struct node { int data; struct node *next; };
void push(struct node **head_ref, int data) {
    struct node *node = (struct node *)malloc(sizeof(struct node));
    node->data = data;
    node->next = (*head_ref);
    (*head_ref) = node;
}
static void reverse(struct node **head_ref) {
    struct node *prev = NULL, *current = *head_ref, *next;
    while (current != NULL) { next = current->next; current->next = prev; prev = current; current = next; }
    *head_ref = prev;
}
void removeValue(node **link, int value) {
    while (*link && (*link)->data != value) link = &(*link)->next;
    if (*link) { node *dead = *link; *link = dead->next; free(dead); }
}
int main(void) {
    struct node *head = NULL;
    for (int i = 0; i < 5; i++) push(&head, i * i);
    reverse(&head);
    removeValue(&head, 4);
    for (struct node *p = head; p; p = p->next) printf("%d->", p->data);
    return (0);
}
