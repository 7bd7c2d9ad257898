import { readFileSync } from 'node:fs';
import { QueryClient } from '@tanstack/query-core';
import { expect, test } from 'vitest';
import { billOf, intent } from '@sro/domain';
import { noAnswer } from '../api';
import { createMemoryStorage } from '../testing/memory-storage';
import { at, launch, newId, pass, setUpNight, withVirtualNight } from '../testing/night';
import { createEngine, noOtherTabs, systemTimers } from '.';

withVirtualNight();

const addTeam = (name) => intent('teams', 'create', { id: newId(), name });
const keysOf = (storage, prefix) => [...storage.items.keys()].filter((key) => key.startsWith(prefix));

test('field case 16: when the cache fills the storage it goes first, and pending ops survive a restart', async () => {
  const { server, device, engine, assign } = await setUpNight();
  expect(keysOf(device.storage, 'sro:rows:')).toHaveLength(1);
  device.storage.quota = device.storage.used();
  device.goOffline();
  const id = newId();
  expect(await engine.submit([assign(id)])).toEqual({ ok: true });
  await device.close();

  const { engine: again } = await launch(device);
  expect(again.status().pending).toBe(1);
  device.goOnline();
  await pass(5000);
  expect(server.rows().get('assignments', id)).toBeDefined();
  expect(again.rows().get('assignments', id)).toBeDefined();
});

test('accepted ops make room next; a tap that still cannot be stored is refused whole', async () => {
  const { server, device, engine } = await setUpNight();
  await engine.submit(['A', 'B'].map(addTeam));
  await pass(5000);
  device.goOffline();
  device.storage.items.delete(keysOf(device.storage, 'sro:rows:')[0]);
  device.storage.quota = device.storage.used();

  expect(await engine.submit([addTeam('C')])).toEqual({ ok: true });
  expect(await engine.submit(['D', 'E', 'F'].map(addTeam))).toMatchObject({
    refusal: { code: 'storage_full' },
  });
  expect(
    engine
      .rows()
      .all('teams')
      .map(({ name }) => name),
  ).toEqual(['A', 'B', 'C']);
  await device.close();
  device.goOnline();
  await launch(device);
  expect(
    server
      .rows()
      .all('teams')
      .map(({ name }) => name),
  ).toEqual(['A', 'B', 'C']);
});

test('a tap writes its op and not the cache', async () => {
  const { device, engine, assign } = await setUpNight();
  device.goOffline();
  const before = new Map(device.storage.items);
  await engine.submit([assign(newId())]);
  await pass(10_000);
  const written = [...device.storage.items].filter(([key, value]) => before.get(key) !== value);
  expect(written.map(([key]) => key)).toEqual(keysOf(device.storage, 'sro:op:'));
});

test('what a newer version of the app stored is left alone, and its cache is not read', async () => {
  const { server, device, engine } = await setUpNight();
  device.goOffline();
  await engine.submit([addTeam('A')]);
  await device.close();
  const [[opKey], [cacheKey]] = ['sro:op:', 'sro:rows:'].map((prefix) => keysOf(device.storage, prefix));
  const newer = device.storage.items.get(opKey).replace('"v":1', '"v":2');
  device.storage.items.set(opKey, newer).set(cacheKey, '{"v":2,"groups":7}');

  device.goOnline();
  const { session } = await launch(device);
  expect(session.state.get().status).toBe('ready');
  expect([device.storage.items.get(opKey), server.received]).toEqual([newer, []]);
});

// The sample is made-up data, as format 1 stored it. It must open in every later version, so never edit it.
test('a stored queue and cache of format 1 open with no network', async () => {
  const { identity, items } = JSON.parse(
    readFileSync(`${import.meta.dirname}/samples/format-1.json`, 'utf8'),
  );
  const unreachable = () => Promise.reject(noAnswer());
  const engine = createEngine({
    identity,
    storage: createMemoryStorage(items),
    transport: { get: unreachable, post: unreachable, connect: () => () => {} },
    timers: { ...systemTimers, now: () => Date.parse(at('22:51')) },
    queryClient: new QueryClient(),
    channel: noOtherTabs,
    random: () => 0,
    newId,
  });
  await engine.start();
  await pass();

  expect(engine.records().map(({ state, payload }) => `${state} ${payload.action}`)).toEqual([
    'accepted assign',
    'refused start',
    'pending assign',
    'pending override',
  ]);
  expect(engine.status()).toEqual({ online: false, pending: 2, review: 1 });
  const amounts = engine
    .rows()
    .all('assignments')
    .map((stay) => billOf(stay, engine.now() + 30_000).amount);
  expect(amounts.sort()).toEqual([120_000, 150_000]);
});
