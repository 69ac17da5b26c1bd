export type ApiFailure =
  | 'network'
  | 'timeout'
  | 'server'
  | 'malformed'
  | 'noSteps'
  | 'unrecognisable'
  | 'rejectedPhoto'
  | 'rateLimited'
  | 'unavailable';

export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure, options?: ErrorOptions) {
    super(`API request failed: ${failure}`, options);
    this.failure = failure;
  }
}
