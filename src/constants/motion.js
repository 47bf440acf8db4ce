/** Reanimated skips its animations when the system's Reduce Motion setting is on. */
export const ANIMATION_DURATION_MS = 200;
