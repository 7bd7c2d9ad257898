import { expect, test } from 'vitest';
import { createDice } from './dice';
import { ROLES } from './fields';
import { changeOf, concernedBy, foldJournal, stateAccess, stateOf, type JournalEntry } from './journal';
import { ACTION_LIST } from './ops';
import type { Membership } from './tables';
import { randomActionName, randomIntent, World } from './testing';
import { viewerOf } from './visibility';
import { windowAt } from './window';

const SEEDS = 25;
const STEPS = 250;

/** A member's device: its rows as of some earlier state, and the entries written since. */
function deviceOf(world: World, member: Membership) {
  const viewer = viewerOf(world.rows, member);
  const window = windowAt(world.rows, world.now);
  const rows = new Map(stateOf(world.rows, window, viewer).map(({ table, id, row }) => [table + id, row]));
  const scope = JSON.stringify([window, [...viewer.tags].sort(), [...viewer.blocked].sort()]);
  return { viewer, rows, scope, missed: [] as JournalEntry[] };
}

test('for every action and role, the old state plus the delta equals a fresh state', () => {
  const accepted = new Set<string>();
  for (let seed = 1; seed <= SEEDS; seed++) {
    const dice = createDice(seed * 7919);
    const world = new World(-seed);
    world.join('staff', world.teams[1]);
    world.join('team_lead', world.teams[1]);
    const members = () => world.rows.all('memberships');
    const devices = new Map(members().map((member) => [member.id, deviceOf(world, member)]));

    for (let step = 0; step < STEPS; step++) {
      const active = members().filter((member) => member.active);
      const actor = dice.pick(dice.chance(0.6) ? active.filter((member) => member.role === 'owner') : active);
      const scene = { rows: world.rows, actor, now: world.now, dice };
      const name = randomActionName(scene);
      if (world.send(randomIntent(name, scene), actor).ok) accepted.add(`${name} ${actor.role}`);

      const { entries } = world;
      world.at(dice.chance(0.02) ? 900 : dice.between(0, 10));
      for (const member of members()) {
        const old = devices.get(member.id)!;
        const fresh = deviceOf(world, member);
        if (entries.flatMap(concernedBy).some((tag) => old.viewer.tags.has(tag))) old.missed.push(...entries);
        if (old.scope === fresh.scope) {
          // Some devices miss a few commits, so that folded deltas are tried too.
          if (dice.chance(0.3)) continue;
          for (const entry of foldJournal(old.missed)) {
            const access = stateAccess(old.viewer, entry);
            if (!access) continue;
            const { row } = changeOf(entry, access, '');
            if (row) old.rows.set(entry.table + entry.id, row);
            else expect(old.rows.delete(entry.table + entry.id), `${name} names a row never seen`).toBe(true);
          }
          const differing = [...new Set([...old.rows.keys(), ...fresh.rows.keys()])].filter(
            (key) => JSON.stringify(old.rows.get(key)) !== JSON.stringify(fresh.rows.get(key)),
          );
          expect(differing, `seed ${seed}, step ${step}: ${name} for ${member.role}`).toEqual([]);
        }
        devices.set(member.id, fresh);
      }
    }
  }
  const neverAccepted = [...ACTION_LIST.keys()].filter(
    (name) => !ROLES.some((role) => accepted.has(`${name} ${role}`)),
  );
  expect(neverAccepted).toEqual([]);
});
