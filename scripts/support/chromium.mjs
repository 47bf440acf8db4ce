import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH if it is set, and otherwise the first Chromium on PATH. */
export function findChromiumPath() {
  const chromiumPath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!chromiumPath) {
    throw new Error(
      `Chromium not found: CHROMIUM_PATH is unset and PATH has none of ${EXECUTABLE_NAMES.join(', ')}`,
    );
  }
  return chromiumPath;
}
