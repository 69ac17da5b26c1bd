// The package's own mock cannot fail, and these tests are largely about failure.
import { faults } from './faults';

export const storedValues = new Map<string, string>();

export const asyncStorageModule = {
  getItem: jest.fn(async (key: string) => {
    await faults.beforeRead(key);
    return storedValues.get(key) ?? null;
  }),
  multiGet: jest.fn((keys: string[]) =>
    Promise.all(keys.map(async (key) => [key, await asyncStorageModule.getItem(key)])),
  ),
  getAllKeys: jest.fn(async () => {
    await faults.beforeRead('*');
    return [...storedValues.keys()];
  }),
  setItem: jest.fn(async (key: string, value: string) => {
    faults.beforeWrite(key);
    storedValues.set(key, value);
  }),
  removeItem: jest.fn(async (key: string) => {
    faults.beforeDelete(key);
    storedValues.delete(key);
  }),
};
