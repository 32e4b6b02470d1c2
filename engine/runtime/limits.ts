export const STEP_SECONDS = 1 / 60;
/** A longer frame, such as the first after a time in the background, advances only this much. */
export const MAX_FRAME_SECONDS = 4 * STEP_SECONDS;
export const MAX_TIME_SCALE = 8;
/** Absorbs the rounding error of a sum of steps when it is compared with a duration. */
export const TIME_TOLERANCE = 1e-6;

export const MAX_ENTITY_COUNT = 100_000;
export const MAX_BODY_COUNT = 10_000;
export const MAX_JOINT_COUNT = 10_000;
export const MAX_PARTICLES_PER_EMITTER = 10_000;
export const MAX_WAITING_TASK_COUNT = 200_000;
export const MAX_PENDING_MESSAGE_COUNT = 10_000;
/** How deeply handlers can raise events that run other handlers. */
export const MAX_EVENT_DEPTH = 64;
/** Per run and per level, so that a flood of output hides no error. */
export const MAX_LOG_ENTRY_COUNT = 1000;
export const MAX_LOG_MESSAGE_LENGTH = 2000;
export const MAX_SAVED_DATA_LENGTH = 1_000_000;
