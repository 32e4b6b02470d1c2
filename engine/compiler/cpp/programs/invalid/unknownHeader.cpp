#include <iostream>
#include "missing.h"
int main() {}
