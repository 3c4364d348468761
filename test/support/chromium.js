import which from 'which';

// The shell is Chromium with no windows, and starts each page sooner.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ||
  NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');

export const launchOptions = { executablePath, args: ['--disable-quic'] };
