/** Finishes running requests and jobs on the first signal; a second one ends the process at once. */
export function closeOnSignal(close: () => Promise<void>) {
  const signals = ['SIGINT', 'SIGTERM'] as const;
  function stop() {
    for (const signal of signals) process.off(signal, stop);
    void close().then(() => process.exit(0));
  }
  for (const signal of signals) process.on(signal, stop);
}
