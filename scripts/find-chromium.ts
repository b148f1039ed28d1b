import which from 'which';

/** Returns `CHROMIUM_PATH` when it is set, otherwise the `chromium` executable on `PATH`. */
export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium');
}
