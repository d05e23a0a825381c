/** The long polls that this process holds open, by household. */
export function createWaiters() {
  const households = new Map();
  let isClosed = false;

  const wake = (householdId) => households.get(householdId)?.forEach((waiter) => waiter.wake());

  return {
    wake,
    wakeAll: () => [...households.keys()].forEach(wake),

    /**
     * Starts to watch a household until `end`, the timeout or shutdown. `next` resolves to true once
     * it may have changed since the last call, and to false when the watch is over.
     */
    watch(householdId, timeoutMs) {
      let isOver = isClosed;
      let hasNews = false;
      let resume;
      const timer = setTimeout(() => waiter.end(), timeoutMs);
      const waiter = {
        wake() {
          hasNews = true;
          resume?.();
        },
        async next() {
          if (!hasNews && !isOver) await new Promise((resolve) => (resume = resolve));
          hasNews = false;
          return !isOver;
        },
        end() {
          isOver = true;
          clearTimeout(timer);
          if (peers.delete(waiter) && peers.size === 0) households.delete(householdId);
          resume?.();
        },
      };
      const peers = households.get(householdId) ?? new Set();
      households.set(householdId, peers.add(waiter));
      return waiter;
    },

    close() {
      isClosed = true;
      for (const peers of households.values()) peers.forEach((waiter) => waiter.end());
    },

    get isClosed() {
      return isClosed;
    },
  };
}
