import which from 'which';

/** A name that Chromium sends to loopback but, unlike localhost, does not treat as secure. */
export const CLUB_WIFI_HOST = 'club-wifi.test';

function findChromium() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const found =
    process.env.CHROMIUM_BIN ??
    names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Install Chromium, or set CHROMIUM_BIN to it.');
  return found;
}

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-quic',
    '--no-proxy-server',
    `--host-resolver-rules=MAP ${CLUB_WIFI_HOST} 127.0.0.1`,
  ],
});

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-GB' };
