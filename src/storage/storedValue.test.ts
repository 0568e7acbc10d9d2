import { DEFAULT_SETTINGS } from '@/domain/model';
import { openTestStorage } from '../../test/fakes/openTestStorage';

test('a setting survives a restart', async () => {
  const records = new Map<string, string>();
  await (await openTestStorage(undefined, records)).settings.set({ ...DEFAULT_SETTINGS, editorMode: 'rich' });
  expect((await openTestStorage(undefined, records)).settings.get().editorMode).toBe('rich');
});

test.each(['{"ocrDpi":', '{"ocrDpi":72}'])('the damaged record %s gives the default', async (json) => {
  const storage = await openTestStorage(undefined, new Map([['settings', json]]));
  expect(storage.settings.get()).toEqual(DEFAULT_SETTINGS);
});
