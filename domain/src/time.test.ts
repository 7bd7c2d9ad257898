import { expect, test } from 'vitest';
import { seoul } from './testing';
import {
  businessDateOf,
  businessDayStart,
  formatClock,
  minutesBetween,
  readTypedEnd,
  readTypedTime,
} from './time';

const SEOUL = { timezone: 'Asia/Seoul', businessDayStartHour: 6 };
const NEW_YORK = { timezone: 'America/New_York', businessDayStartHour: 6 };

test('the business date turns at the start hour', () => {
  expect(businessDateOf(seoul('01-09 05:59:59.999'), SEOUL)).toBe('2027-01-08');
  expect(businessDateOf(seoul('01-09 06:00'), SEOUL)).toBe('2027-01-09');
  expect(businessDayStart('2027-01-09', SEOUL)).toBe(Date.parse(seoul('01-09 06:00')));
});

test('the business date follows the wall clock on daylight-saving nights', () => {
  const dates = ['03-14T05:59-04:00', '03-14T06:00-04:00', '11-07T05:59-05:00', '11-07T06:00-05:00'].map(
    (at) => businessDateOf(Date.parse(`2027-${at}`), NEW_YORK),
  );
  expect(dates).toEqual(['2027-03-13', '2027-03-14', '2027-11-06', '2027-11-07']);
});

test.each([
  '00:20',
  '0020',
  '0:20',
  '020',
  '24:20',
  ' 0 : 20 ',
  '００：２０',
  '0.20',
  '0시 20분',
  '12:20 am',
  '오전 12:20',
])('field case 3: after 23:40, the end %j is 40 minutes on', (text) =>
  expect(readTypedEnd(text, 'Asia/Seoul', seoul('23:40'))).toBe(seoul('01-09 00:20')),
);

test('a typed end bills the minutes that it reads as, whatever second the stay began', () => {
  const start = seoul('23:40:45');
  expect(minutesBetween(start, readTypedEnd('00:11', 'Asia/Seoul', start)!)).toBe(31);
});

test('a typed time is the nearest one, and keeps the seconds of a known instant', () => {
  expect(readTypedTime('23:50', 'Asia/Seoul', seoul('01-09 00:10'))).toBe(seoul('23:50'));
  expect(readTypedTime('22', 'Asia/Seoul', seoul('23:00'))).toBe(seoul('22:00'));
  expect(readTypedTime('9pm', 'Asia/Seoul', seoul('23:00'))).toBe(seoul('21:00'));
  expect(readTypedTime('2230', 'Asia/Seoul', seoul('23:00'), [seoul('22:30:40')])).toBe(seoul('22:30:40'));
});

test('a time that the night has twice is the nearer of the two', () => {
  const typed = (near: string) => readTypedTime('01:30', 'America/New_York', Date.parse(near));
  expect(typed('2027-11-07T01:00-04:00')).toBe('2027-11-07T05:30:00.000Z');
  expect(typed('2027-11-07T02:00-05:00')).toBe('2027-11-07T06:30:00.000Z');
});

test.each(['', 'soon', '22:60', '99:00', '13:00 pm', '22:3', '12345'])('%j is no time', (text) =>
  expect(readTypedTime(text, 'Asia/Seoul', seoul('22:00'))).toBeNull(),
);

test('times show in the given zone', () => {
  expect(formatClock('2027-01-08T14:40:00.000Z', 'Asia/Seoul')).toBe('23:40');
});
