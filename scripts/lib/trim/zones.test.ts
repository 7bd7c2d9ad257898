import { createRequire } from 'node:module';
import { expect, test } from 'vitest';

const require = createRequire(import.meta.url);
const { zonesInUse } = require('./zones.cjs');
const { tz } = require('moment-timezone');

function offsets(name, instants) {
  const zone = tz.zone(name);
  return instants.map((ms) => zone.utcOffset(ms));
}

test("the browser's zone data gives every zone's offset on both sides of each change from 2000 to 2100", () => {
  const [from, to] = [Date.UTC(1999, 11, 30), Date.UTC(2100, 11, 31)];
  const expected = tz.names().map((name) => {
    const changes = tz.zone(name).untils.filter((ms) => ms > from && ms < to);
    const instants = [from, ...changes.flatMap((ms) => [ms - 1, ms]), to];
    return { name, instants, offsets: offsets(name, instants) };
  });
  const slim = zonesInUse();

  for (const loaded of [tz._zones, tz._links, tz._names]) for (const key in loaded) delete loaded[key];
  tz.load(slim);

  expect(tz.names()).toEqual(expected.map(({ name }) => name));
  for (const zone of expected) expect(offsets(zone.name, zone.instants), zone.name).toEqual(zone.offsets);
});
