export function createMemoryFileTransfer() {
  return {
    shareFile: jest.fn(async () => {}),
    saveFile: jest.fn(async () => true),
    pickFile: jest.fn(async () => null),
    clearExports: jest.fn(async () => {}),
  };
}

/** Builds a result of pickFile. `content` is a string or a Buffer. */
export function buildPickedFile(content, byteCount = null) {
  return {
    byteCount,
    readBase64: jest.fn(async () => Buffer.from(content).toString('base64')),
  };
}
