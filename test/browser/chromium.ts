import which from 'which';

/** The browser named by CHROMIUM_PATH, or the first found on PATH. */
export function findChromium() {
  const found = [
    process.env.CHROMIUM_PATH,
    ...['chromium', 'chromium-browser', 'google-chrome'].map(name =>
      which.sync(name, { nothrow: true }),
    ),
  ].find(Boolean);
  if (!found)
    throw new Error(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.',
    );
  return found;
}
