const TERMINATOR_PATTERN = /[\r\n\t]/;

/**
 * Splits what a scanner types into payloads. React Native ignores `clear()` if another key has
 * arrived meanwhile, so the input's text can still start with a payload that was already emitted.
 */
export function createScannerBuffer() {
  let text = '';
  let emittedText = '';

  /** Returns the payloads that were typed since the last call. */
  function takePayloads(): string[] {
    const newText = text.slice(emittedText.length);
    emittedText = text;

    return newText.split(TERMINATOR_PATTERN).filter((payload) => payload.trim() !== '');
  }

  function setText(inputText: string): void {
    if (!inputText.startsWith(emittedText)) emittedText = '';
    text = inputText;
  }

  return { setText, takePayloads, isTerminated: () => TERMINATOR_PATTERN.test(text.slice(-1)) };
}
