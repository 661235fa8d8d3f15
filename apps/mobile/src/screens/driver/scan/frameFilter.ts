const CONFIRMING_FRAME_COUNT = 2;

/** The camera repeats a barcode about every 500 ms, so a longer gap means that it left the view. */
const OUT_OF_VIEW_TIMEOUT_MS = 3_000;

/**
 * Creates a predicate that is true once for each time a barcode is held in view: at its second
 * frame. A misread seldom repeats, so it never passes.
 */
export function createFrameFilter(): (payload: string, nowMs: number) => boolean {
  const framesByPayload = new Map<string, { frameCount: number; lastSeenMs: number }>();

  return (payload, nowMs) => {
    const previous = framesByPayload.get(payload);
    const isStillInView = previous && nowMs - previous.lastSeenMs <= OUT_OF_VIEW_TIMEOUT_MS;
    const frameCount = isStillInView ? previous.frameCount + 1 : 1;

    framesByPayload.set(payload, { frameCount, lastSeenMs: nowMs });
    return frameCount === CONFIRMING_FRAME_COUNT;
  };
}
