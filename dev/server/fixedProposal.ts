/** What the fake provider says and proposes, whatever it is asked. It suits a 2D or a 3D project. */
export const FIXED_PROPOSAL = {
  text: 'Here is a hero that **jumps** on each tap. Raise `velocity` for a higher jump.',
  /** The input of the proposing tool call, which the relay returns as `patch`. */
  patch: {
    summary: 'Add a hero with a jump behavior',
    changes: [
      {
        action: 'add_element',
        name: 'Jumper',
        kind: 'sprite',
        json: '{"props": {"shape": "circle", "tint": "#7C5CFF"}}',
      },
      { action: 'set_behavior', target: 'Jumper', name: 'tapImpulse' },
    ],
  },
};
