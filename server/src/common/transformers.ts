import { Transform } from 'class-transformer';

import { normalizeLine, normalizeText } from './normalize-text.ts';

/** Converts a non-blank string to a number and leaves any other value for the validator. */
export function parseNumber(value: unknown): unknown {
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
}

export const ParseNumber = (): PropertyDecorator => Transform(({ value }) => parseNumber(value));

/** Applies `transform` to a string and leaves any other value for the validator. */
export const TransformString = (transform: (text: string) => unknown): PropertyDecorator =>
  Transform(({ value }) => (typeof value === 'string' ? transform(value) : value));

export const TrimText = (): PropertyDecorator => TransformString(normalizeText);

export const TrimLine = (): PropertyDecorator => TransformString(normalizeLine);
