import {Command} from 'commander';
import {checkDataFolder, checkModelFiles, checkSecret} from '../app/readiness';
import {openDatabase, refuseOtherMode} from '../app/storage';
import {inspectSettings, SETTINGS_HELP, type Settings} from '../config/settings';
import {CommandError} from '../errors/commandError';
import {explainFailure} from './failure';
import {runUntilStopped} from './run';

const problemsOf = async (checks: Promise<unknown>[]): Promise<string[]> =>
  (await Promise.allSettled(checks)).flatMap(check => (check.status === 'rejected' ? (explainFailure(check.reason) ?? String(check.reason)) : []));

const checkDatabase = async (settings: Settings): Promise<void> => {
  if (!settings.DATABASE_URL) return;
  const {db, close} = await openDatabase(settings);
  const problems = await problemsOf([refuseOtherMode(db, 'serve'), ...(settings.BADGE_SECRET ? [checkSecret(db, settings.BADGE_SECRET)] : [])]);
  await close();
  if (problems.length > 0) throw new CommandError(problems.join('\n'));
};

export const serveCommand: Command = new Command('serve')
  .description('Run the real server, on PostgreSQL and SMTP, behind a TLS proxy. SIGTERM stops it once the requests under way are answered.')
  .addHelpText('after', `\nSettings, from the environment (* required):\n${SETTINGS_HELP}`)
  .action(async () => {
    const {settings, problems} = inspectSettings(process.env, 'serve');
    // The mail relay is not checked: scans must go on while it is down.
    problems.push(...(await problemsOf([checkDatabase(settings), checkDataFolder(settings), checkModelFiles()])));
    if (problems.length > 0) throw new CommandError(['The server did not start.', ...problems].join('\n'));
    await runUntilStopped('serve', settings);
  });
