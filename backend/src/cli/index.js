#!/usr/bin/env node
import { program } from 'commander';
import { defaultDataDir, release } from '../config/folders.js';
import { exitWithError } from '../config/operatorError.js';

const SETTINGS_HELP = `
Settings are environment variables. The usual ones:
  PORT         the port to listen on (default: 4000)
  DATA_DIR     where the data is kept (default: ${defaultDataDir})
  PUBLIC_URL   the address that players use, for invite links
  SMTP_URL     the mail server; without it, sign-in codes are printed here
  MONGODB_URI  a MongoDB replica set to use in place of the built-in database
The rest are in docs/hosting.md.`;

// Commands load their code when chosen, so that --help answers at once.
program
  .name('doubles-tennis-tracker')
  .description('A scorebook with ratings and seasons for recreational doubles groups.')
  .version(release)
  .showHelpAfterError('Add --help to see the commands.')
  .addHelpText('after', SETTINGS_HELP);

program
  .command('start', { isDefault: true })
  .description('serve the API and the web app (the default)')
  .action(async () => (await import('./serve.js')).serve(process.env));

program
  .command('backup')
  .description('save the database, photos and videos in one file; people can keep playing')
  .argument('[file]', 'the file or folder to write to (default: a dated file in this folder)')
  .action(async (file) => (await import('./backups.js')).backUp(file));

program
  .command('restore')
  .description('load a backup; the server must be stopped')
  .argument('<file>', 'a file made by the backup command')
  .option('--force', 'replace data that is already there, after saving a copy of it')
  .action(async (file, options) => (await import('./backups.js')).restore(file, options));

await program.parseAsync().catch(exitWithError);
