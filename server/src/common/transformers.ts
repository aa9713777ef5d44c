import { Transform } from 'class-transformer';

/** Converts a non-blank string to a number and leaves any other value for the validator. */
export function parseNumber(value: unknown): unknown {
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
}

export const ParseNumber = (): PropertyDecorator => Transform(({ value }) => parseNumber(value));

export const TrimText = (): PropertyDecorator =>
  Transform(({ value }) => (typeof value === 'string' ? value.normalize().trim() : value));
