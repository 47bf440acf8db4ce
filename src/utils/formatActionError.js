export function formatActionError(error) {
  return error.name === 'StorageError'
    ? 'Could not save. Free some space and try again'
    : 'This set has just changed, so that no longer applies.';
}
