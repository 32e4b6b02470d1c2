#include <iostream>

struct Window;

struct Listener {
  Window* window;
  ~Listener();
};

struct Window {
  Listener listener{this};
  virtual const char* getKind() { return "window"; }
};

struct Dialog : Window {
  const char* getKind() override { return "dialog"; }
};

Listener::~Listener() { std::cout << "closing a " << window->getKind() << '\n'; }

struct Size { int width = 3; };

struct Frame {
  Size size;
  ~Frame() { std::cout << "frame destroyed\n"; }
};

const char* describe(int) { return "ordinary function"; }

struct Tag {
  friend const char* describe(char) { return "hidden friend"; }
  friend const char* describe(Tag) { return "friend of the argument"; }
};

int main() {
  { Dialog dialog; }
  {
    const int& width = Frame().size.width;
    std::cout << width << '\n';
  }
  std::cout << describe('a') << ", " << describe(Tag{}) << '\n';
}
