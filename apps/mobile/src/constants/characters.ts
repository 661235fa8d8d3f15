/** Invisible, and lets a line wrap within a word. */
export const ZERO_WIDTH_SPACE = '\u200B';
