/**
 * Lines of callers, by key. Each line lets in `room` at a time, first come first served.
 * `take(key, size)` resolves to the function that ends the turn, which may be called again.
 */
export function createTurns(room) {
  const lines = new Map();

  function letIn(key) {
    const line = lines.get(key);
    while (line.waiting.length > 0 && line.used + line.waiting[0].size <= room) {
      const { size, start } = line.waiting.shift();
      line.used += size;
      start();
    }
    if (line.used === 0) lines.delete(key);
  }

  return async function take(key, wanted = 1) {
    const size = Math.min(wanted, room);
    const line = lines.get(key) ?? { used: 0, waiting: [] };
    lines.set(key, line);
    await new Promise((start) => {
      line.waiting.push({ size, start });
      letIn(key);
    });

    let isOver = false;
    return () => {
      if (isOver) return;
      isOver = true;
      line.used -= size;
      letIn(key);
    };
  };
}
