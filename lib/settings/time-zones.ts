import { compact, timezoneField, timezoneNames } from '@sro/domain';

const HOME_ZONE = 'Asia/Seoul';
const MAX_MATCHES = 8;
const OTHER_WORDS: Record<string, string> = {
  'Asia/Seoul': 'korea kst 서울 한국 대한민국',
  'Asia/Tokyo': 'japan 도쿄 일본',
  'Asia/Shanghai': 'china beijing 상하이 베이징 중국',
  'Asia/Ho_Chi_Minh': 'vietnam hanoi 호치민 하노이 베트남',
  'Asia/Manila': 'philippines 마닐라 필리핀',
  'Asia/Bangkok': 'thailand 방콕 태국',
  'America/Los_Angeles': '로스앤젤레스 엘에이',
  'America/New_York': '뉴욕',
};

const isPlace = (zone: string) => zone.includes('/') && !zone.startsWith('Etc/');
const searchText = (text: string) => compact(text.replace(/_/g, ' '));

/** The device's zone. A device left on UTC says nothing about where the store is, so it gets Seoul. */
export function defaultTimeZone(deviceZone: string | null | undefined): string {
  const zone = timezoneField.safeParse(deviceZone).data;
  return zone && isPlace(zone) ? zone : HOME_ZONE;
}

export function findTimeZones(query: string): string[] {
  const wanted = searchText(query);
  if (!wanted) return [];
  const zones = new Set([...Object.keys(OTHER_WORDS), ...timezoneNames.filter(isPlace), 'UTC']);
  return [...zones]
    .filter((zone) => searchText(`${zone} ${OTHER_WORDS[zone] ?? ''}`).includes(wanted))
    .slice(0, MAX_MATCHES);
}
