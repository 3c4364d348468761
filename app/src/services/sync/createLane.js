const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

/**
 * Runs `pass`, never twice at once. While it throws or resolves to false there is work left, and
 * it runs again: after a growing wait, and at once when the connection comes back.
 */
export function createLane(pass, connection, onStop) {
  let current = Promise.resolve();
  let next = null;
  let failures = 0;
  let timer;
  let isStopped = false;

  async function attempt() {
    next = null;
    clearTimeout(timer);
    const isDone = isStopped || (await pass(() => isStopped).catch(() => false));
    failures = isDone ? 0 : failures + 1;
    if (isDone || isStopped) return;
    const wait = Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS);
    // Jitter, so that phones do not all return together after an outage.
    timer = setTimeout(run, wait * (0.75 + Math.random() / 2));
  }

  /** Resolves after a pass that began after this call. */
  function run() {
    if (!next) next = current = current.then(attempt);
    return next;
  }

  const unsubscribe = connection.subscribe(({ isOnline }, before) => {
    if (isOnline && !before.isOnline) run();
  });

  return {
    run,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
      onStop?.();
    },
  };
}
