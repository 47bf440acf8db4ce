/**
 * Removes `entryName` from `directory` if it exists. The result is verified by
 * listing, because Android's unlink can resolve without deleting.
 */
export async function removeVerified(fileSystem, directory, entryName) {
  const isListed = async () =>
    (await fileSystem.listDirectory(directory)).includes(entryName);
  if (!(await isListed())) {
    return;
  }
  const path = `${directory}/${entryName}`;
  await fileSystem.removePath(path);
  if (await isListed()) {
    throw new Error(`Entry still exists after removal: path=${path}`);
  }
}
