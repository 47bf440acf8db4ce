/** `effect` is how much of the call is applied before it fails. A fatal fault ends the process. */
export const FAULTS = [
  { name: 'rejection', effect: 'none', isFatal: false },
  { name: 'partial write', effect: 'partial', isFatal: false },
  { name: 'process death during the call', effect: 'partial', isFatal: true },
  { name: 'process death after the call', effect: 'complete', isFatal: true },
];

const METHOD_NAMES = [
  'createDirectory',
  'listDirectory',
  'writeText',
  'moveFile',
  'removePath',
];
const INJECTED_ERROR = new Error('Injected fault');

/**
 * iOS writes and moves are atomic. Android truncates before writing, and copies
 * after a failed rename.
 */
function applyPartially({ platform, entries }, methodName, callArguments) {
  if (platform === 'android' && methodName === 'writeText') {
    const [path, text] = callArguments;
    entries.set(path, Buffer.from(text).subarray(0, 20));
  }
  if (platform === 'android' && methodName === 'moveFile') {
    const [sourcePath, destinationPath] = callArguments;
    entries.set(destinationPath, entries.get(sourcePath).subarray(0, 20));
  }
}

/** Wraps a fake file system and injects `faultsByCallIndex[n]` into the call with index n. */
export function createFaultInjector(target, faultsByCallIndex) {
  const injector = {
    callCount: 0,
    isProcessDead: false,
    fileSystem: { ...target },
  };

  async function callMethod(methodName, callArguments) {
    const fault = faultsByCallIndex[injector.callCount];
    injector.callCount += 1;
    if (injector.isProcessDead) {
      throw INJECTED_ERROR;
    }
    if (!fault) {
      return target[methodName](...callArguments);
    }
    if (fault.effect === 'complete') {
      await target[methodName](...callArguments);
    } else if (fault.effect === 'partial') {
      applyPartially(target, methodName, callArguments);
    }
    // A failed unlink resolves on Android.
    if (
      !fault.isFatal &&
      target.platform === 'android' &&
      methodName === 'removePath'
    ) {
      return undefined;
    }
    injector.isProcessDead = fault.isFatal;
    throw INJECTED_ERROR;
  }

  for (const methodName of METHOD_NAMES) {
    injector.fileSystem[methodName] = (...callArguments) =>
      callMethod(methodName, callArguments);
  }
  return injector;
}
