import {Command} from 'commander';
import {eq} from 'drizzle-orm';
import {gates, institutions} from '../database/schema';
import {findInstitution} from '../features/institutions/institutions';
import {addGate, revokeGate} from '../features/scans/gates';
import {campusDate} from '../time/campus';
import {administer} from './administer';
import {institutionOption, parseText} from './arguments';
import {printTable} from './table';

interface GateFlags {
  institution: string;
  name: string;
  zone?: string;
}

export const gateCommand: Command = new Command('gate').description('A gate has a key that can only scan, and its replies hold no personal data.');

gateCommand
  .command('add')
  .description('add a gate, and print its key, once, as the last line')
  .addOption(institutionOption().makeOptionMandatory())
  .requiredOption('--name <name>', 'what guards see in a re-entry warning, such as "North 1"', parseText)
  .option('--zone <zone>', 'the gates of a zone admit a badge once in 2 minutes (default: the whole institution)', parseText)
  .action(({institution, name, zone}: GateFlags) =>
    administer(async admin => {
      const key = await addGate(admin, {institutionId: (await findInstitution(admin, institution)).id, name, zone});
      console.error(`Added the gate "${name}". Its key is not stored, so copy it now:`);
      console.log(key);
    }),
  );

gateCommand
  .command('revoke')
  .description("end a gate's key, from its very next scan")
  .addOption(institutionOption().makeOptionMandatory())
  .requiredOption('--name <name>', "the gate's name", parseText)
  .action(({institution, name}: GateFlags) =>
    administer(async admin => {
      await revokeGate(admin, (await findInstitution(admin, institution)).id, name);
      console.log(`Revoked the gate "${name}".`);
    }),
  );

gateCommand
  .command('list')
  .description('list the gates, without their keys')
  .addOption(institutionOption())
  .action(({institution}: Partial<GateFlags>) =>
    administer(async admin => {
      const only = institution ? eq(gates.institutionId, (await findInstitution(admin, institution)).id) : undefined;
      const rows = await admin.db
        .select({code: institutions.code, gate: gates})
        .from(gates)
        .innerJoin(institutions, eq(institutions.id, gates.institutionId))
        .where(only)
        .orderBy(institutions.code, gates.name, gates.createdAt);
      printTable(
        ['INSTITUTION', 'NAME', 'ZONE', 'ADDED', 'STATE'],
        rows.map(({code, gate}) => [code, gate.name, gate.zone || '-', campusDate(gate.createdAt), gate.revokedAt ? 'revoked' : 'working']),
      );
    }),
  );
