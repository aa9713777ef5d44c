import {
  createFakeFileStorage,
  createMemoryByteStore,
} from '../../../test/fakes/fake-file-storage.ts';
import { deviceFileStorage } from './device-file-storage.ts';

// The device storage runs on the in-memory native module that expo-file-system ships for Jest.
describe.each([
  ['the device storage', deviceFileStorage],
  ['its fake', createFakeFileStorage(createMemoryByteStore())],
])('%s', (_, files) => {
  afterEach(() => files.remove('test'));

  it('reads a missing file as undefined', async () => {
    expect(await files.readText('test/missing')).toBeUndefined();
  });

  it('replaces a file in a new directory', async () => {
    await files.write('test/nested/file', 'the first text');

    await files.write('test/nested/file', 'second');

    expect(await files.readText('test/nested/file')).toBe('second');
  });

  it('appends to a file that it creates', async () => {
    await files.append('test/file', Uint8Array.of(1));
    await files.append('test/file', Uint8Array.of(2, 3));

    expect(await files.getSize('test/file')).toBe(3);
  });

  it('reads a range of bytes', async () => {
    await files.write('test/file', Uint8Array.of(1, 2, 3, 4));

    expect(await files.readRange('test/file', 1, 2)).toEqual(Uint8Array.of(2, 3));
  });

  it('lists the entries of a directory', async () => {
    await files.write('test/file', 'text');
    await files.write('test/nested/file', 'text');

    expect((await files.listNames('test')).sort()).toEqual(['file', 'nested']);
  });

  it('removes a directory with its files', async () => {
    await files.write('test/nested/file', 'text');

    await files.remove('test');

    expect(await files.readText('test/nested/file')).toBeUndefined();
  });
});
