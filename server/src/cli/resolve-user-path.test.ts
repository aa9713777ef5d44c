import { afterEach, describe, expect, it, vi } from 'vitest';

import { resolveUserPath } from './resolve-user-path.ts';

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('resolveUserPath', () => {
  it('resolves against the directory where npm was started', () => {
    vi.stubEnv('INIT_CWD', '/home/operator');
    expect(resolveUserPath('maps/city.osm.pbf')).toBe('/home/operator/maps/city.osm.pbf');
  });
});
