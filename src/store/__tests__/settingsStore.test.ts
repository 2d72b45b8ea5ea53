import { createFakeKeyValueStorage } from '../../../test/keyValueStorage.fake';
import { loadSettingsStore, SETTINGS_STORAGE_KEY } from '../settingsStore';

async function loadStore(storedText?: string) {
  const storage = createFakeKeyValueStorage();
  if (storedText !== undefined) await storage.setItem(SETTINGS_STORAGE_KEY, storedText);
  const onSaveError = jest.fn();
  return { storage, onSaveError, store: await loadSettingsStore(storage, onSaveError) };
}

describe('loadSettingsStore', () => {
  it.each([undefined, '{"jamTempo":', 'null', '[]'])(
    'uses the defaults for stored text %p',
    async (storedText) => {
      const { store } = await loadStore(storedText);
      expect(store.getState()).toMatchObject({
        jamTempo: 120,
        jamStrumFeelId: 'up',
        isTourCompleted: false,
      });
    },
  );

  it('resets only the invalid fields', async () => {
    const { store } = await loadStore(
      '{"jamTempo":999,"jamStrumFeelId":"x","jamInstrument":"guitar"}',
    );
    expect(store.getState()).toMatchObject({
      jamTempo: 120,
      jamStrumFeelId: 'up',
      jamInstrument: 'guitar',
    });
  });
});

describe('updateSettings', () => {
  it('persists successive changes', async () => {
    const { store, storage, onSaveError } = await loadStore();
    store.getState().updateSettings({ jamTempo: 96 });
    store.getState().updateSettings({ isSustainEnabled: true });
    const reloadedStore = await loadSettingsStore(storage, onSaveError);
    expect(reloadedStore.getState()).toMatchObject({ jamTempo: 96, isSustainEnabled: true });
  });

  it('reports a failed write and keeps the change in effect', async () => {
    const { store, storage, onSaveError } = await loadStore();
    const error = new Error('ENOSPC');
    jest.spyOn(storage, 'setItem').mockRejectedValue(error);
    store.getState().updateSettings({ jamTempo: 96 });
    await Promise.resolve();
    expect(onSaveError).toHaveBeenCalledWith(error);
    expect(store.getState().jamTempo).toBe(96);
  });
});
