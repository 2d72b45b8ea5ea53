const OFFSET_SAMPLE_COUNT = 3;
const OFFSET_CHECK_INTERVAL_MS = 5000;
const OFFSET_TOLERANCE_MS = 2;

/**
 * Each sample reads `performance.now()` last and so underestimates the offset by its own delay. The
 * largest is the most accurate, and a message for the current time never lands in the future.
 */
function measureOffsetMs(getNativeTimeMs: () => number): number {
  const samples = Array.from(
    { length: OFFSET_SAMPLE_COUNT },
    () => getNativeTimeMs() - performance.now(),
  );
  return Math.max(...samples);
}

/**
 * Converts `performance.now()` timestamps to the native clock. The offset changes only when the
 * clocks diverge, because ordering and cancellation need equal timestamps to stay equal.
 */
export function createTimestampConverter(
  getNativeTimeMs: () => number,
): (timestampMs: number) => number {
  let offsetMs = measureOffsetMs(getNativeTimeMs);
  let checkedAtMs = performance.now();

  function checkOffset(): void {
    const measuredOffsetMs = measureOffsetMs(getNativeTimeMs);
    if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) offsetMs = measuredOffsetMs;
    checkedAtMs = performance.now();
  }

  return (timestampMs) => {
    if (performance.now() - checkedAtMs >= OFFSET_CHECK_INTERVAL_MS) checkOffset();
    return timestampMs + offsetMs;
  };
}
