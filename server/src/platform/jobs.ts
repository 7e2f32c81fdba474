export interface JobOptions<Data> {
  /** How many run at once in each process. Default 1. */
  concurrency?: number;
  /** Jobs with the same key run one after another, and at most one of them waits. */
  key?(data: Data): string;
  /** Further attempts after a throw or a crash, with growing delays. Default 8. */
  retries?: number;
  /** Default 15 minutes. */
  timeoutSeconds?: number;
}

export interface Job<Data extends object = object> extends JobOptions<Data> {
  name: string;
}

/** Something that happened, which any number of other features may follow up. */
export interface Event<Data extends object = object> {
  event: string;
  /** Only carries the type. */
  data?: Data;
}

export interface JobRun {
  /** Aborts when the server is stopping, or another process has taken the job over. */
  signal: AbortSignal;
  /** An earlier attempt failed or was cut off, and may have done a part of the work. */
  isRetry: boolean;
  isLastAttempt: boolean;
}

export const defineJob = <Data extends object>(
  name: string,
  options: JobOptions<Data> = {},
): Job<Data> => ({ name, ...options });

export const defineEvent = <Data extends object>(event: string): Event<Data> => ({ event });

/** How the queue treats a job, in pg-boss's terms. */
export const policyOf = ({ retries = 8, timeoutSeconds = 900 }: Job) => ({
  retryLimit: retries,
  retryDelay: 5,
  retryBackoff: true,
  retryDelayMax: 3600,
  expireInSeconds: timeoutSeconds,
  heartbeatSeconds: 30,
  deleteAfterSeconds: 3 * 86_400,
});
