import { z } from 'zod';
import type { Dice } from '../dice';
import { ACTION_LIST, applyOp, parseOp, type Intent } from '../ops';
import { storeOf, type Rows } from '../rows';
import { digestOf, settle } from '../settlement';
import { TABLES, type Membership, type Row, type TableName } from '../tables';
import { addDays, businessDateOf, MINUTE, toInstant } from '../time';

type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface Scene {
  rows: Rows;
  actor: Membership;
  now: number;
  dice: Dice;
}

/** Which tables an id field can point into, by its name. A field not listed may point anywhere. */
const TARGETS: [RegExp, TableName[]][] = [
  [/^(newId|shiftId)$/, ['shifts']],
  [/membershipId|memberIds|blockedId|mentions/i, ['memberships']],
  [/messageId|replyToId/, ['messages']],
  [/^sessionId$/, ['room_sessions']],
  [/^roomId$/, ['rooms', 'chat_rooms']],
  [/^staffProfileId$/, ['staff_profiles']],
  [/^rateTableId$/, ['rate_tables']],
  [/^teamId$/, ['teams']],
  [/^(queueEntryId|beforeId)$/, ['queue_entries']],
  [/^stayIds$/, ['assignments']],
];
const MAY_BE_NEW = /^(id|newId|shiftId)$/;
const WORDS = ['Mina', '김미나', 'VIP', 'ice please', '=1+1', '👍', 'late guest'];
const ZONES = ['Asia/Seoul', 'Asia/Seoul', 'Asia/Tokyo', 'America/New_York'];
const TRIES = 25;

const SCHEMAS = new Map(
  [...ACTION_LIST].map(([name, { schema }]) => [
    name,
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
  ]),
);

function randomId(field: string, table: TableName, { rows, dice }: Scene): string {
  const tables = field === 'id' ? [table] : (TARGETS.find(([name]) => name.test(field))?.[1] ?? TABLES);
  const known = ([] as Row[]).concat(...tables.map((each) => rows.all(each)));
  if (known.length === 0 || dice.chance(MAY_BE_NEW.test(field) ? 0.4 : 0.02)) return dice.id();
  return dice.pick(dice.chance(0.6) ? known.slice(-8) : known).id;
}

function randomValue(field: string, schema: JsonSchema, table: TableName, scene: Scene): unknown {
  const { dice, now, rows } = scene;
  if (schema.anyOf) {
    const [value, other] = schema.anyOf as JsonSchema[];
    return randomValue(field, (other && dice.chance(0.2) ? other : value) ?? {}, table, scene);
  }
  if (schema.enum) return dice.pick(schema.enum);
  if (schema.type === 'null') return null;
  if (schema.type === 'boolean') return dice.chance(0.5);
  if (schema.type === 'array') {
    return Array.from({ length: dice.between(1, 2) }, () =>
      randomValue(field, schema.items as JsonSchema, table, scene),
    );
  }
  if (schema.type === 'integer') {
    const least = Math.max(schema.minimum ?? 0, 0);
    const most = schema.maximum ?? 0;
    return most > 1e8 ? dice.between(0, 20) * 10_000 : dice.between(least, Math.min(most, least + 20));
  }
  if (schema.format === 'uuid' || schema.format === 'guid') return randomId(field, table, scene);
  if (schema.format === 'date-time')
    return toInstant(now - dice.between(0, dice.pick([10, 200, 3000]) * MINUTE));
  if (schema.format === 'date')
    return addDays(businessDateOf(now, storeOf(rows)), -dice.pick([0, 1, 1, 1, 2]));
  if (field === 'timezone') return dice.pick(ZONES);
  return `${dice.pick(WORDS)} ${dice.between(1, 99)}`;
}

function candidate(name: string, scene: Scene): Intent {
  const [table, action] = name.split('.') as [TableName, string];
  const { properties = {}, required = [] } = SCHEMAS.get(name) ?? {};
  const payload: Record<string, unknown> = { action };
  for (const [field, schema] of Object.entries(properties)) {
    if (field === 'at' || (!required.includes(field) && scene.dice.chance(0.5))) continue;
    payload[field] = randomValue(field, schema as JsonSchema, table, scene);
  }
  if ('digest' in payload) {
    const stays = scene.rows.by('assignments', 'businessDate', String(payload.businessDate));
    payload.digest = digestOf(settle(scene.rows, stays, scene.now));
  }
  return { table, payload } as Intent;
}

/**
 * An op of the named action, drawn from its schema alone, so that a new action needs nothing here. Most
 * are ones that the rules accept on these rows; the rest are whatever came up.
 */
export function randomIntent(name: string, scene: Scene): Intent {
  const { rows, actor, now, dice } = scene;
  let intent = candidate(name, scene);
  for (let tries = dice.chance(0.1) ? 0 : TRIES; tries > 0; tries--) {
    const parsed = parseOp({ ...intent, clientId: actor.id });
    if (parsed.ok && applyOp(rows, parsed.op, { actor, now: toInstant(now) }).ok) break;
    intent = candidate(name, scene);
  }
  return intent;
}

/** How often an action comes up, where that is not 3: a night is mostly assigning, and seldom tearing down. */
const WEIGHTS: [RegExp, number][] = [
  [/^assignments\.assign$/, 30],
  [/clock_in|sessions\.start|assignments\.(check_out|move)|ready/, 12],
  [/archive|deactivate|^stores|set_role/, 1],
];

const DECK = [...ACTION_LIST].flatMap(([name, action]) =>
  Array.from({ length: WEIGHTS.find(([pattern]) => pattern.test(name))?.[1] ?? 3 }, () => ({ name, action })),
);

/** Nearly always an action that the actor's role may take. */
export function randomActionName({ actor, dice }: Scene): string {
  return dice.pick(dice.chance(0.05) ? DECK : DECK.filter(({ action }) => action.roles.includes(actor.role)))
    .name;
}
