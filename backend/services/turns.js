/**
 * Lines of callers, by key. Each line lets in `room` at a time, first come first served.
 * `take(key)` resolves to the function that ends the turn.
 */
export function createTurns(room) {
  const lines = new Map();

  return async function take(key) {
    const line = lines.get(key) ?? { callers: 0, waiting: [] };
    lines.set(key, line);
    line.callers += 1;
    if (line.callers > room) await new Promise((start) => line.waiting.push(start));
    return () => {
      line.callers -= 1;
      if (line.callers === 0) lines.delete(key);
      line.waiting.shift()?.();
    };
  };
}
