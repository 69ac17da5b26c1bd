export type WriteFailure = 'diskFull' | 'writeFailed';

const LOW_DISK_SPACE_BYTES = 20 * 1024 * 1024;
const DISK_FULL_PATTERN = /ENOSPC|SQLITE_FULL|disk is full/;

/** No error code means "disk full" and iOS localizes the message, so low space counts as well. */
export function classifyWriteError(error: unknown, availableBytes: number): WriteFailure {
  const isDiskFull = DISK_FULL_PATTERN.test(String(error)) || availableBytes < LOW_DISK_SPACE_BYTES;
  return isDiskFull ? 'diskFull' : 'writeFailed';
}
