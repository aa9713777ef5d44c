import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import {
  createFakeFileStorage,
  createMemoryByteStore,
} from '../../../../test/fakes/fake-file-storage.ts';
import type { Pack } from '../../../store/packs/pack.ts';
import { createMapStyle, getPackResources, getServerResources } from './create-map-style.ts';
import { createLineFeatures, LINE_LAYERS, LINE_SOURCE_ID } from './line-layers.ts';

const packs = [
  { id: 'west', md5: 'aa' },
  { id: 'east', md5: 'bb' },
] as Pack[];
const resources = {
  server: getServerResources('https://api.test'),
  packs: getPackResources(createFakeFileStorage(createMemoryByteStore()), packs),
};

it.each([
  ['light', 'server'],
  ['dark', 'server'],
  ['light', 'packs'],
  ['dark', 'packs'],
] as const)('is a valid %s style for the %s', (scheme, origin) => {
  const style = createMapStyle(scheme, resources[origin]);

  const errors = validateStyleMin({
    ...style,
    sources: {
      ...style.sources,
      [LINE_SOURCE_ID]: { type: 'geojson', data: createLineFeatures([]) },
    },
    layers: [...style.layers, ...LINE_LAYERS],
  });

  expect(errors).toEqual([]);
});

it('needs no network to draw packs', () => {
  expect(JSON.stringify(createMapStyle('light', resources.packs))).not.toContain('http');
});

it('draws the streets of one pack over the parks of another', () => {
  const ids = createMapStyle('light', resources.packs).layers.map(({ id }) => id);

  expect(ids.indexOf('west-minor')).toBeGreaterThan(ids.indexOf('east-park'));
});
