/**
 * The `serializerCompiler` of a frequent route whose response holds only values that were validated
 * on arrival. Validating them again takes longer than reading them.
 */
export function compileUncheckedSerializer(): (response: unknown) => string {
  return JSON.stringify;
}
