import { PACK_FORMAT_VERSION } from '../../core/packs/pack-format.ts';
import type { Pack } from '../../src/store/packs/pack.ts';
import { computeMd5 } from '../fakes/fake-file-storage.ts';
import { Refusal, type RequestRouter } from './request-router.ts';

type PackFields = Partial<Pack> & Pick<Pack, 'name' | 'bbox'> & { bytes: Uint8Array };

export class PacksApi {
  /** The first byte of each requested range. */
  readonly requestedOffsets: number[] = [];
  /** Called before each range is sent, with the share of the pack that precedes it. */
  onRangeRequest?: (fraction: number) => Promise<void> | void;
  private readonly files = new Map<string, { pack: Pack; bytes: Uint8Array }>();

  constructor(router: RequestRouter) {
    router.handle('get', '/v1/packs', () => ({
      items: [...this.files.values()].map(({ pack }) => pack),
    }));

    router.handle('get', '/v1/packs/{id}/versions/{md5}', async ({ params, headers }) => {
      const file = this.files.get(params.id);
      if (file?.pack.md5 !== params.md5) throw new Refusal(404, 'PACK_NOT_FOUND');
      const offset = Number(headers.get('Range')?.match(/\d+/));
      this.requestedOffsets.push(offset);
      await this.onRangeRequest?.(offset / file.bytes.length);
      // A fifth at a time, so that a small pack has intermediate progress too.
      const end = offset + Math.ceil(file.bytes.length / 5);
      return new Response(file.bytes.slice(offset, end), { status: 206 });
    });
  }

  /** Adds a pack, or replaces the version that has the same name. */
  publishPack({ bytes, ...fields }: PackFields): Pack {
    const pack: Pack = {
      id: fields.name.toLowerCase(),
      md5: computeMd5(bytes),
      regionName: 'Testtown',
      importId: 'import-1',
      districts: [],
      sizeBytes: bytes.length,
      formatVersion: PACK_FORMAT_VERSION,
      dataDate: '2026-03-01',
      updatedAt: '2026-03-02T12:00:00.000Z',
      ...fields,
    };
    this.files.set(pack.id, { pack, bytes });
    return pack;
  }
}
