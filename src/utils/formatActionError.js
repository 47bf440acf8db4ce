export function formatActionError(error) {
  return error.name === 'StorageError'
    ? 'Could not save. Free some space and try again'
    : 'That could not be done. Nothing was changed.';
}
