export class ErrorDto {
  statusCode!: number;

  /** Stable identifier, such as `NO_ROUTE`. */
  code!: string;

  /** Technical description, not for display. */
  message!: string;
}
