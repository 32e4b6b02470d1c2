export function createStarterScript(className: string): string {
  return `#include <glowsmith.h>

using namespace glowsmith;

class ${className} : public Script {
public:
    // Public fields appear in the inspector.
    double turn_speed = 90;

    void start() override {
        Game::log(element().get_name() + " is ready");
    }

    void update(double delta_time) override {
        element().rotate_by(turn_speed * delta_time);
    }
};
`;
}
