export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`operation did not settle within ${timeoutMs} ms`);
  }
}

/** Settles like `operation`, or rejects with `TimeoutError`. It does not stop `operation`. */
export function applyTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
