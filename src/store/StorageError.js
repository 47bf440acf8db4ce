/** A rejected storage.save or storage.erase, as distinct from a refused command. */
export default class StorageError extends Error {
  constructor(cause) {
    super(`Storage write failed: cause=${cause.message}`);
    this.name = 'StorageError';
    this.cause = cause;
  }
}
