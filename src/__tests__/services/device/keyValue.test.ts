import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { keyValue } from '@/services/device/keyValue';

jest.mock('@react-native-async-storage/async-storage', () => {
  const entries = new Map<string, string>();
  const storage = {
    getItem: async (key: string) => entries.get(key) ?? null,
    setItem: async (key: string, value: string) => void entries.set(key, value),
    removeItem: async (key: string) => void entries.delete(key),
  };
  return { createAsyncStorage: jest.fn(() => storage) };
});

it('opens the database that released versions have written to', () => {
  expect(createAsyncStorage).toHaveBeenNthCalledWith(1, 'trimspan');
});

it('sets, gets and removes', async () => {
  await keyValue.set('settings', '{}');
  expect(await keyValue.get('settings')).toBe('{}');

  await keyValue.remove('settings');
  expect(await keyValue.get('settings')).toBeNull();
});

it('does not take a failed read for an absent key', async () => {
  jest
    .spyOn(createAsyncStorage('trimspan'), 'getItem')
    .mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(keyValue.get('projects')).rejects.toThrow('disk I/O error');
});

it('keeps the old value over one that Android could not read back', async () => {
  await keyValue.set('projects', '[]');

  await expect(keyValue.set('projects', 'x'.repeat(2 ** 21))).rejects.toThrow();
  expect(await keyValue.get('projects')).toBe('[]');
});
