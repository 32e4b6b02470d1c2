/** What the fake provider says and proposes, whatever it is asked. */
export const FIXED_PROPOSAL = {
  text: 'Here is a change that makes the selected element jump. Review it before you apply it.',
  /** The input of the proposing tool call, which the relay returns as `patch`. */
  patch: { summary: 'Add a jump behavior' },
};
