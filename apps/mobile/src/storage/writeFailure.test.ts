import { classifyWriteError } from './writeFailure';

test.each([
  ['write failed: ENOSPC (No space left on device)', 1e9, 'diskFull'],
  ['database or disk is full (code 13 SQLITE_FULL)', 1e9, 'diskFull'],
  ['Die Datei konnte nicht gesichert werden.', 1e6, 'diskFull'],
  ['Die Datei konnte nicht gesichert werden.', 1e9, 'writeFailed'],
])('"%s" with %i bytes free is %s', (message, availableBytes, expected) => {
  expect(classifyWriteError(new Error(message), availableBytes)).toBe(expected);
});
