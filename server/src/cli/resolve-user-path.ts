import { resolve } from 'node:path';

/** Resolves against the directory where the command was typed, which `npm run` leaves. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

/** Parses a repeatable path option. */
export function collectUserPaths(path: string, previousPaths: string[] = []): string[] {
  return [...previousPaths, resolveUserPath(path)];
}
