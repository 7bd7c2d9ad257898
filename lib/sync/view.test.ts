import { QueryClient } from '@tanstack/query-core';
import { expect, test, vi } from 'vitest';
import { ACTION_LIST, createDice, intent, TABLES, toInstant } from '@sro/domain';
import { randomActionName, randomIntent, World } from '@sro/domain/testing';
import { FORMAT } from './records';
import { createReplica } from './replica';
import { createView } from './view';

/** The owner's device, with ops that are never sent. */
function deviceOf(world, ops = []) {
  const owner = world.member('owner');
  const replica = createReplica(new QueryClient());
  const view = createView(replica, owner.userId);
  const take = (from, changes) => {
    replica.apply({ from, updatedAt: '', scope: '', changes });
    view.refresh(ops);
  };
  take(
    null,
    TABLES.flatMap((table) =>
      world.rows.all(table).map((row) => ({ table, id: row.id, updatedAt: '', row })),
    ),
  );
  return {
    ops,
    view,
    tap(op) {
      const stamp = { createdAt: toInstant(world.now), seq: ops.length, attempts: 0, step: 0, subject: {} };
      ops.push({ v: FORMAT, clientId: world.newId(), ...op, ...stamp, state: 'pending' });
      view.refresh(ops);
    },
    /** Another device's op, as its delta. */
    hear(op) {
      const { changes = [] } = world.send(op);
      const rows = changes.map(({ table, id, after }) => ({ table, id, updatedAt: '', row: after }));
      take('', rows);
    },
  };
}

const shownBy = ({ view }) =>
  TABLES.map((table) =>
    Object.fromEntries(view.rows.all(table).map((row) => [row.id, [row, view.isPending(table, row.id)]])),
  );

test('after any taps and deltas, the view equals one that plays every op afresh', () => {
  for (let seed = 1; seed <= 8; seed++) {
    const [dice, world] = [createDice(seed * 104_729), new World(-seed)];
    for (const room of [1, 2]) world.start(room);
    for (const name of ['Mina', 'Sora', 'Yuna']) world.hire(name);
    const device = deviceOf(world);
    for (let step = 0; step < 60; step++) {
      const isOwn = dice.chance(0.2);
      const rows = isOwn ? device.view.rows : world.rows;
      const scene = { rows, actor: world.member('owner'), now: world.at(1).now, dice };
      const name = randomActionName(scene);
      device[isOwn ? 'tap' : 'hear'](randomIntent(name, scene));
      expect(shownBy(device), `seed ${seed}, step ${step}: ${name}`).toEqual(
        shownBy(deviceOf(world, device.ops)),
      );
    }
  }
});

test('a delta plays the pending ops again only if it changes what they read', () => {
  const world = new World();
  const [staffProfileId, sessionId] = [world.hire('Mina'), world.start(1)];
  const device = deviceOf(world);
  const queue = () => intent('queue_entries', 'add', { id: world.newId(), partyName: 'Han', headcount: 2 });
  device.hear(queue());
  const id = world.newId();
  device.tap(intent('assignments', 'assign', { id, sessionId, staffProfileId }));
  const assigning = vi.spyOn(ACTION_LIST.get('assignments.assign'), 'run');

  device.hear(queue());
  expect(device.view.rows.all('queue_entries')).toHaveLength(2);
  expect(assigning).not.toHaveBeenCalled();

  device.hear(intent('staff_profiles', 'clock_out', { id: staffProfileId }));
  expect(assigning).toHaveBeenCalledOnce();
  expect(device.view.rows.get('assignments', id)).toBeUndefined();
  assigning.mockRestore();
});
