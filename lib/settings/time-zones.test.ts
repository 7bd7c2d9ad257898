import { expect, test } from 'vitest';
import { defaultTimeZone, findTimeZones } from './time-zones';

test("a new store takes the device's zone when that names a place", () => {
  expect(defaultTimeZone('America/Los_Angeles')).toBe('America/Los_Angeles');
  for (const zone of ['UTC', 'Etc/GMT-9', 'Mars/Base', null])
    expect(defaultTimeZone(zone)).toBe('Asia/Seoul');
});

test('zones are found by city or country, as people type them', () => {
  expect(findTimeZones(' new york')).toEqual(['America/New_York']);
  expect(findTimeZones('서울')).toEqual(['Asia/Seoul']);
  expect(findTimeZones('Korea')).toEqual(['Asia/Seoul']);
  expect(findTimeZones('zzz')).toEqual([]);
});
