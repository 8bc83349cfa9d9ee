import {and, eq, isNull} from 'drizzle-orm';
import {hashToken, newToken} from '../../crypto/tokens';
import {gates} from '../../database/schema';
import {CommandError} from '../../errors/commandError';
import type {Writer} from '../../ports/services';

/** Returns the gate's key, which is stored only as a hash. */
export const addGate = async ({db, clock}: Writer, gate: {institutionId: string; name: string; zone?: string}): Promise<string> => {
  const key = newToken('gate');
  const added = await db
    .insert(gates)
    .values({...gate, zone: gate.zone?.toLowerCase(), keyHash: hashToken(key), createdAt: clock.now()})
    .onConflictDoNothing()
    .returning();
  if (added.length === 0) throw new CommandError(`There is already a gate named "${gate.name}". Revoke it first, or choose another name.`);
  return key;
};

export const revokeGate = async ({db, clock}: Writer, institutionId: string, name: string): Promise<void> => {
  const revoked = await db
    .update(gates)
    .set({revokedAt: clock.now()})
    .where(and(eq(gates.institutionId, institutionId), eq(gates.name, name), isNull(gates.revokedAt)))
    .returning();
  if (revoked.length === 0) throw new CommandError(`There is no working gate named "${name}". See \`gate list\`.`);
};
