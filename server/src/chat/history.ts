import {
  ALL_DAYS,
  cleanLine,
  RowSet,
  visibleRow,
  type Message,
  type MessagePage,
  type Row,
  type Viewer,
} from '@sro/domain';
import { selectRows, type Connection } from '../store/row-sql';

const NO_ROWS = new RowSet();

/** Keeps what the viewer may read. A message's or a reaction's readers follow from that row alone. */
export function readable<T extends 'messages' | 'reactions'>(
  viewer: Viewer,
  table: T,
  rows: Row<T>[],
): Row<T>[] {
  return rows.filter((row) => visibleRow(viewer, NO_ROWS, ALL_DAYS, table, row));
}

export interface PageQuery {
  /** A `seq`, or a message's id. */
  before?: number | string;
  q?: string;
  limit: number;
}

const ALL_SEQS = 2 ** 31 - 1;
const IN_CHAT = 'room_id = $2 and sender_id <> all($3) and seq < $4';
const CONTAINS = 'strpos(search_text, folded($6)) > 0';
/** A common word fills a page from the nearest messages, where the index would fetch its every match. */
const NEARBY = 'seq >= (select least($4, last_seq) - 3000 from chat_rooms where store_id = $1 and id = $2)';
const INDEXED = 'letter_pairs(search_text) @> letter_pairs(folded($6))';

/** A chat's messages, newest first. */
export async function readPage(
  connection: Connection,
  viewer: Viewer,
  roomId: string,
  { before = ALL_SEQS, q = '', limit }: PageQuery,
): Promise<MessagePage> {
  const { storeId } = viewer.member;
  const select = (where: string, values: unknown[]): Promise<Message[]> =>
    selectRows(connection, storeId, 'messages', where, values);

  const end =
    typeof before === 'number'
      ? before
      : (await select('room_id = $2 and id = $3', [roomId, before]))[0]?.seq;
  const text = cleanLine(q);
  const values = [roomId, [...viewer.blocked], end ?? 0, limit + 1];
  const newest = (where: string, ...more: unknown[]): Promise<Message[]> =>
    select(`${IN_CHAT} and ${where} order by seq desc limit $5`, [...values, ...more]);
  let found = await (text ? newest(`${CONTAINS} and ${NEARBY}`, text) : newest('true'));
  if (text && found.length <= limit) found = await newest(`${INDEXED} and ${CONTAINS}`, text);

  const rows = readable(viewer, 'messages', found.slice(0, limit));
  const ids = rows.map((row) => row.id);
  const reactions = await selectRows(connection, storeId, 'reactions', 'message_id = any($2)', [ids]);
  const next = found.length > limit ? String(found[limit - 1]?.seq) : null;
  return { rows, next, reactions: readable(viewer, 'reactions', reactions) };
}
