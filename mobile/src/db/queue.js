/** Gives a function that runs each job after the one before it, and answers with its result. */
export function createQueue() {
  let lastJob = Promise.resolve();
  return function enqueue(job) {
    const result = lastJob.then(job);
    // The caller hears of a failure through `result`; the queue only needs to go on.
    lastJob = Promise.allSettled([result]);
    return result;
  };
}
