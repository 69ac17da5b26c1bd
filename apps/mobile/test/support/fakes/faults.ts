/** `target` is an AsyncStorage key, `*` for the key listing, or the URI of a file. */
type Hook = (target: string) => unknown;

const NO_FAULTS = {
  beforeRead: () => undefined,
  beforeWrite: () => undefined,
  beforeDelete: () => undefined,
};

/** The fake storage and file system call these hooks. A hook that throws fails the operation. */
export const faults: Record<keyof typeof NO_FAULTS, Hook> = { ...NO_FAULTS };

export const DISK_FULL_MESSAGE = 'database or disk is full (code 13 SQLITE_FULL)';

export function clearFaults() {
  Object.assign(faults, NO_FAULTS);
}

export function failReads(targetPattern = /./) {
  faults.beforeRead = createFailingHook(targetPattern, 'I/O error');
}

export function failWrites(targetPattern = /./, message = 'I/O error') {
  faults.beforeWrite = createFailingHook(targetPattern, message);
}

export function failDeletes() {
  faults.beforeDelete = createFailingHook(/./, 'I/O error');
}

function createFailingHook(targetPattern: RegExp, message: string): Hook {
  return (target) => {
    if (targetPattern.test(target)) throw new Error(message);
  };
}
