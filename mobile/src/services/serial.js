/** Gives `run(job)`, which starts each job when the one before it has ended, well or badly. */
export function serial() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
