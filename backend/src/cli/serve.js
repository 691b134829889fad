import { localUrl } from '../config/addresses.js';
import { exitWithError } from '../config/operatorError.js';
import { startServer } from '../server.js';

function greet(settings) {
  const here = localUrl(settings);
  const lines = [
    '\nDoubles Tennis Tracker is ready.\n',
    `  On this computer: ${here}`,
    settings.publicUrl !== here && `  On a phone:       ${settings.publicUrl}`,
    `  Data folder:      ${settings.dataDir}\n`,
    !settings.smtpUrl && 'No mail server is set (SMTP_URL), so sign-in codes are printed here.',
    'Press Ctrl-C to stop.\n',
  ];
  console.log(lines.filter(Boolean).join('\n'));
}

/** Runs the server until it is told to stop. */
export async function serve(env) {
  const { settings, stop } = await startServer(env);
  // One Ctrl-C can arrive twice, from the terminal and through npm.
  let stopping;
  const shutDown = () => (stopping ??= stop().then(() => process.exit(0), exitWithError));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, shutDown);
  greet(settings);
}
