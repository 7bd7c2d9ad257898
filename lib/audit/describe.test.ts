import {
  ACTION_LIST,
  intent,
  UNAUDITED_TABLES,
  type AuditRow,
  type Intent,
  type TableName,
} from '@sro/domain';
import { seoul, World } from '@sro/domain/testing';
import { afterEach, expect, test } from 'vitest';
import { i18n } from '@/lib/i18n';
import { describeEntries } from './describe';

afterEach(() => i18n.changeLanguage('en'));

function logged(world: World, op: Intent, tappedAt?: string) {
  const result = world.send(op);
  if (!result.ok) throw new Error(result.refusal.reason);
  const at = new Date(world.now).toISOString();
  const cause = {
    storeId: '',
    actorMembershipId: world.members.owner,
    at,
    tappedAt: tappedAt ?? at,
    clientId: '1',
    opTable: op.table,
    action: op.payload.action,
  };
  const entries: AuditRow[] = result.changes.map(({ table, id, before, after }, index) => ({
    ...cause,
    id: index,
    entity: table,
    entityId: id,
    before,
    after,
  }));
  const sessionRooms = Object.fromEntries(
    world.rows.all('room_sessions').map(({ id, roomId }) => [id, world.row('rooms', roomId).label]),
  );
  return describeEntries(entries.reverse(), { rows: world.rows, sessionRooms });
}

test('an override reads as who, what, before and after', () => {
  const world = new World();
  const id = world.assign(world.hire('Mina'), world.start(3));
  expect(
    logged(world, intent('assignments', 'override', { id, amount: 120_000, reason: 'Regular' })),
  ).toMatchObject([
    {
      title: 'Changed the override',
      actor: 'Owner',
      tappedAt: null,
      stories: [
        {
          subject: 'Stay · Mina in room 3',
          changes: [
            { label: 'Override', before: 'none', after: '₩120,000' },
            { label: 'Reason', before: 'none', after: 'Regular' },
          ],
        },
      ],
    },
  ]);
});

test("a room's check-out is one deed that leads with the party, in Korean too, and shows no id", async () => {
  const world = new World();
  const id = world.start(3);
  world.assign(world.hire('미나'), id);
  await i18n.changeLanguage('ko');
  const deeds = logged(world.at(61), intent('room_sessions', 'check_out', { id }), seoul('22:40'));

  expect(deeds).toMatchObject([{ title: '룸 퇴실', tappedAt: seoul('22:40') }]);
  expect(deeds[0]!.stories.map(({ subject }) => subject)).toEqual([
    '손님 · 3 룸',
    '배정 · 미나, 3 룸',
    '직원 · 미나',
    '룸 · 3',
  ]);
  expect(deeds[0]!.stories[1]!.changes).toEqual([
    { label: '종료', before: '없음', after: '1월 8일 23:01' },
    { label: '요금표 기준 금액', before: '₩0', after: '₩150,000' },
  ]);
  expect(JSON.stringify(deeds)).not.toMatch(/[0-9a-f]{8}-/);
});

test('every audited action and table has words', () => {
  const audited = [...ACTION_LIST.keys()].filter(
    (name) => !UNAUDITED_TABLES.includes(name.split('.')[0] as TableName),
  );
  const keys = audited.flatMap((name) => [`audit.deeds.${name}`, `audit.entities.${name.split('.')[0]}`]);
  expect(keys.filter((key) => !i18n.exists(key))).toEqual([]);
});

test('a change of order reads as a direction, not as a sort key', () => {
  const world = new World();
  const [first, second] = ['Kim', 'Lee'].map((partyName) =>
    world.do('queue_entries', 'add', { id: world.newId(), partyName, headcount: 2 }),
  );
  const moved = (beforeId: string | null) =>
    logged(world, intent('queue_entries', 'reorder', { id: second, beforeId }))[0]?.stories.find(
      ({ subject }) => subject.endsWith('Lee'),
    )?.changes;
  expect(moved(first)).toEqual([{ label: 'Order', before: null, after: 'moved up' }]);
  expect(moved(null)).toEqual([{ label: 'Order', before: null, after: 'moved down' }]);
});
