/** `Controls` with the same parameters, each of which returns a promise. */
export type AsyncControls<Controls> = {
  [Name in keyof Controls]: Controls[Name] extends (...args: infer Arguments) => unknown
    ? (...args: Arguments) => Promise<void>
    : never;
};
