import { asyncStorageModule, storedValues } from '../../test/support/fakes/asyncStorage';
import { writeJson } from './jsonStorage';

/** iOS updates its memory cache before it fails to write the file. */
function failNextWriteAfterCaching() {
  asyncStorageModule.setItem.mockImplementationOnce(async (key, value) => {
    storedValues.set(key, value);
    throw new Error('I/O error');
  });
}

test('a failed write restores the previous value', async () => {
  await writeJson('key', 'old');
  failNextWriteAfterCaching();
  await expect(writeJson('key', 'new')).rejects.toThrow('I/O error');
  expect(storedValues.get('key')).toBe('"old"');
});

test('a failed first write leaves no key', async () => {
  failNextWriteAfterCaching();
  await expect(writeJson('key', 'new')).rejects.toThrow('I/O error');
  expect(storedValues.has('key')).toBe(false);
});
