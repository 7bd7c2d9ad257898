import type { FileFacts, Message, RequestFacts } from '@sro/domain';
import type { TFunction } from 'i18next';

export function requestLabel(t: TFunction, { type, roomLabel, note }: RequestFacts): string {
  const name = t(`chat.request.types.${type}`);
  const label = roomLabel ? t('chat.request.inRoom', { type: name, room: roomLabel }) : name;
  return note ? `${label}: ${note}` : label;
}

type Content = Pick<Message, 'kind' | 'body'> & Partial<Pick<Message, 'request' | 'file' | 'businessDate'>>;

/** A message in words, for a preview, a quote or a notification. */
export function summaryOf(t: TFunction, { kind, body, request, file, businessDate }: Content): string {
  if (request) return requestLabel(t, request);
  if (businessDate) return t('chat.card.title', { date: businessDate });
  if (body || kind === 'text' || kind === 'report_card' || kind === 'quick_request') return body;
  return kind === 'file' && file ? file.name : t(`chat.message.${kind}`);
}

export function durationLabel(ms: number): string {
  const seconds = Math.round(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function sizeLabel({ size }: Pick<FileFacts, 'size'>): string {
  return size < 1024 ** 2 ? `${Math.ceil(size / 1024)} KB` : `${(size / 1024 ** 2).toFixed(1)} MB`;
}
