/** The states that a finished screen has beside its main one. Each is a word in a scene's name. */
export const SCREEN_STATES = [
  'loading',
  'empty',
  'error',
  'offline',
  'denied',
  'saving',
  'validation',
  'long',
] as const;

/** By route name, the states that cannot occur on that screen. Every other state needs a scene. */
export type InapplicableStates = Record<string, (typeof SCREEN_STATES)[number][]>;
