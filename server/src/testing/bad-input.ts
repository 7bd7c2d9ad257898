import type { Dice } from '@sro/domain';
import { multipartOf, RawJson, type RawRequest } from './raw-request';
import { wavOf, webmOf } from './sounds';

const ZERO_ID = '00000000-0000-0000-0000-000000000000';
const nested = (open: string, close: string, depth: number): string =>
  `${open.repeat(depth)}0${close.repeat(depth)}`;

// Each list also holds values at the very edge of what is allowed, since those reach the rules and the database.
const NUMBERS = [
  3e9,
  -3e9,
  2 ** 31,
  2 ** 31 - 1,
  -(2 ** 31),
  1e9,
  1e6,
  2 ** 53,
  1e308,
  1440,
  50,
  1,
  0,
  -1,
  0.5,
];
const TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud83d',
    'a\ude00b',
    '\u200b',
    '\u202e',
    '\uffff',
    '\r\n',
    '\\',
    '\\u0000',
    '%',
    '{"a"}',
  ],
  ...[
    "'); --",
    '__proto__',
    'constructor',
    'null',
    '../..',
    '=1+1',
    '<b>',
    '$1',
    '{name}',
    '가'.normalize('NFD'),
  ],
  ...[40, 41, 200, 4000, 20_000].flatMap((length) =>
    ['x', '😀', '\ufdfa'].map((letter) => letter.repeat(length)),
  ),
];
const DATES = [
  ...['0000-01-01', '0001-01-01', '1969-12-31', '2000-01-01', '2027-02-30', '2027-13-01', '2999-12-31'],
  ...['9999-12-31', '99999-01-01', '+099999-01-01', '-000001-01-01', 'infinity', '２０２７-01-08'],
];
const TIMES = DATES.flatMap((date) =>
  ['00:00:00Z', '23:59:59.999999999Z', '23:59:59-23:59', '00:00:00+23:59', '23:59:60Z'].map(
    (time) => `${date}T${time}`,
  ),
);
const IDS = [ZERO_ID, ZERO_ID.replaceAll('0', 'F'), `{${ZERO_ID}}`, `${ZERO_ID}\n`, ZERO_ID.slice(1), '1'];
const SHAPES: unknown[] = [
  ...[undefined, null, true, [], {}, [null], [[]], { length: 1e9 }, { toString: 1 }, { '\0': '\ud83d' }],
  ...[500, 501].map((length) => Array(length).fill(ZERO_ID)),
  ...[
    '1e999',
    '-0',
    '9'.repeat(400),
    '{"__proto__":1}',
    nested('[', ']', 5000),
    nested('{"a":', '}', 5000),
  ].map((text) => new RawJson(text)),
];

/** Mostly of the kind that the sound value has, so that it gets past the first check. */
function badValue(dice: Dice, sound: unknown, knownIds: string[]): unknown {
  const kinds = {
    id: dice.chance(0.7) ? knownIds : IDS,
    time: TIMES,
    date: DATES,
    number: NUMBERS,
    text: TEXTS,
  };
  if (dice.chance(0.3) || sound === undefined)
    return dice.pick<unknown>(dice.pick([...Object.values(kinds), SHAPES, SHAPES]));
  if (typeof sound !== 'string') return dice.pick<unknown>(typeof sound === 'number' ? NUMBERS : SHAPES);
  if (/^[0-9a-f-]{36}$/.test(sound)) return dice.pick(kinds.id);
  return dice.pick(/^\d{4}-/.test(sound) ? (sound.includes('T') ? TIMES : DATES) : TEXTS);
}

/** A copy with something wrong in one field, or somewhere inside it. */
export function spoilField<T extends object>(dice: Dice, whole: T, field: string, knownIds: string[]): T {
  const sound: unknown = whole[field as keyof T];
  const inner = sound && typeof sound === 'object' && dice.chance(0.8) ? Object.keys(sound) : [];
  const value =
    inner.length > 0
      ? spoilField(dice, sound as object, dice.pick(inner), knownIds)
      : badValue(dice, sound, knownIds);
  return Object.assign(Array.isArray(whole) ? [] : {}, whole, { [field]: value });
}

const JUNK = [
  '',
  '*',
  ',',
  ';',
  '"',
  '-1',
  '3000000000',
  '😀',
  'a\0b',
  'a\nb',
  'x'.repeat(3000),
  'x'.repeat(17_000),
];
const HEADERS: Record<string, string[]> = {
  authorization: ['Bearer', 'Bearer a b', 'Basic YTpi', `Bearer ${ZERO_ID}`],
  'x-store-id': [ZERO_ID, `${ZERO_ID}, ${ZERO_ID}`],
  'x-forwarded-for': ['::ffff:', '999.999.999.999', ',,,'],
  'content-type': [
    'text/plain',
    'application/json; charset=utf-16',
    'multipart/form-data',
    'multipart/form-data; boundary=x',
  ],
  'content-encoding': ['gzip'],
  'transfer-encoding': ['chunked', 'gzip'],
  'accept-encoding': ['identity;q=0', '*;q=0', 'br;q=x'],
  accept: ['text/html'],
  range: ['bytes=-0', 'bytes=9-1', 'bytes=0-0,1-1', `bytes=${'9'.repeat(400)}-`, `bytes=-${'9'.repeat(400)}`],
  'if-none-match': [],
  expect: [],
  host: [],
  upgrade: ['h2c'],
  'sec-websocket-key': [],
  'sec-websocket-version': ['8'],
  'sec-websocket-protocol': ['bearer', 'bearer, bearer', 'a,,b'],
  'sec-websocket-extensions': ['permessage-deflate; client_max_window_bits=99'],
};
const URL_TAILS = [
  '%',
  '%00',
  '%ff=%ff',
  '=',
  '&&',
  '#',
  ' x',
  '😀',
  '__proto__=1',
  'storeId[a]=1',
  'storeId=1&storeId=2',
];
const BODIES = ['', 'null', '[]', '"a"', '0', '{', '\ufeff{}', '{"a":1}{', nested('[', ']', 50_000)];
const FILES = [wavOf(1), webmOf(1), Buffer.from('89504e470d0a1a0a0000000d49484452ffffffffffffffff', 'hex')];

function spoilBytes(dice: Dice, bytes: Buffer): Buffer {
  const place = dice.between(0, dice.pick([Math.min(bytes.length, 60), bytes.length]));
  if (dice.chance(0.3)) return bytes.subarray(0, place);
  const junk = Buffer.alloc(dice.pick([1, 1, 4]), dice.pick([0, 10, 34, 45, 92, 127, 255]));
  return Buffer.concat([bytes.subarray(0, place), junk, bytes.subarray(place + dice.pick([0, junk.length]))]);
}

/** A copy with something wrong in its headers, its URL or the bytes of its body. */
export function spoilRequest(dice: Dice, request: RawRequest): RawRequest {
  const { method, target, headers, body } = request;
  if (headers['content-type']?.startsWith('multipart') && dice.chance(0.5)) {
    return { ...request, body: multipartOf(spoilBytes(dice, dice.pick(FILES)), dice.pick(TEXTS)).body };
  }
  if (method === 'POST' && dice.chance(0.5)) {
    const spoilt = dice.chance(0.3) ? Buffer.from(dice.pick(BODIES)) : spoilBytes(dice, body);
    return { ...request, headers: { 'content-type': 'application/json', ...headers }, body: spoilt };
  }
  if (dice.chance(0.3)) {
    const [path, query] = target.split('?');
    const tail = dice.pick([...URL_TAILS, query]);
    return { ...request, target: dice.chance(0.7) ? `${target}&${tail}` : `${path}${tail}?${query}` };
  }
  const name = dice.pick(Object.keys(dice.chance(0.3) ? headers : HEADERS));
  const value = dice.pick([undefined, ...(HEADERS[name] ?? []), dice.pick(JUNK), dice.pick(JUNK)]);
  return { ...request, headers: { ...headers, [name]: value } };
}
