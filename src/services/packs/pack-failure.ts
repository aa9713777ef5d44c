import { FormatError } from '../../../core/binary/container.ts';
import type { PackFailure } from '../../store/packs/pack.ts';

const FORMAT_FAILURES: Record<FormatError['code'], PackFailure> = {
  MALFORMED: 'damaged',
  NEWER_VERSION: 'newerFormat',
  OLDER_VERSION: 'outdated',
};

export class DownloadError extends Error {
  constructor(
    readonly failure: PackFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function classifyFailure(error: unknown): PackFailure {
  if (error instanceof DownloadError) return error.failure;
  return error instanceof FormatError ? FORMAT_FAILURES[error.code] : 'network';
}
