type RoutingErrorCode = 'NO_ROUTE' | 'NO_PAVED_ROUTE' | 'OUTSIDE_COVERAGE';

/** A valid request for which no route exists. */
export class RoutingError extends Error {
  readonly code: RoutingErrorCode;

  constructor(code: RoutingErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
