import { readSourceFile } from './readSourceFile';

afterEach(() => vi.unstubAllGlobals());

test('rejects a download whose SHA-256 differs', async () => {
  vi.stubGlobal('fetch', async () => new Response('{}'));
  await expect(readSourceFile('model.json')).rejects.toThrow('SHA-256 of model.json');
});

test('reports the status of a failed download', async () => {
  vi.stubGlobal('fetch', async () => new Response('', { status: 404 }));
  await expect(readSourceFile('model.json')).rejects.toThrow('HTTP 404');
});
