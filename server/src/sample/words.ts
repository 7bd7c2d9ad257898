// Everything that the sample store says. All of its people are made up.

export type Language = 'en' | 'ko';

const list = (text: string): string[] => text.split(' ');

const en = {
  store: 'Sample Lounge (sample data)',
  rates: ['Standard', 'Premium'],
  team: (letter: string): string => `Team ${letter}`,
  owner: 'Owner Seo',
  manager: 'Manager Han',
  lead: (family: string): string => `Lead ${family}`,
  handler: (family: string): string => `Mr. ${family}`,
  party: (family: string): string => `${family} party`,
  fullName: (family: string, given: string): string => `${given} ${family}`,
  families: list('Kim Lee Park Choi Jung Kang Cho Yoon Jang Lim'),
  firstSyllables: list('Mi Ji Su Yu Ha Se Da Ye Bo So'),
  secondSyllables: list('na won bin min yeon eun rin hee'),
  overrideReasons: ['Regular guest', 'Agreed with the handler', 'Left early, unwell'],
  voidReasons: ['Wrong person', 'Entered twice'],
  chat: [
    'Good evening, everyone. We are fully booked from ten.',
    'My party of six is running about twenty minutes late.',
    'We are low on ice. More is on the way.',
    'Got it, thank you!',
    'Please remember to clock out before you leave tonight.',
  ],
};

const ko: typeof en = {
  store: '샘플 라운지 (예시 데이터)',
  rates: ['기본', '프리미엄'],
  team: (letter) => `${letter}팀`,
  owner: '서 대표',
  manager: '한 실장',
  lead: (family) => `${family} 팀장`,
  handler: (family) => `${family} 부장`,
  party: (family) => `${family} 사장님 일행`,
  fullName: (family, given) => family + given,
  families: list('김 이 박 최 정 강 조 윤 장 임'),
  firstSyllables: list('미 지 수 유 하 세 다 예 보 소'),
  secondSyllables: list('나 원 빈 민 연 은 린 희'),
  overrideReasons: ['단골 손님', '담당자와 협의', '몸이 안 좋아 일찍 나옴'],
  voidReasons: ['다른 사람을 배정함', '중복 입력'],
  chat: [
    '안녕하세요. 오늘은 열 시부터 예약이 꽉 찼습니다.',
    '제 손님 여섯 분이 20분쯤 늦으십니다.',
    '얼음이 부족해서 추가로 주문했어요.',
    '네, 감사합니다!',
    '퇴근 전에 퇴근 버튼을 꼭 눌러 주세요.',
  ],
};

export const WORDS = { en, ko };
export type Words = typeof en;

export const nth = <T>(items: readonly T[], index: number): T => items[index % items.length]!;

/** Eighty given names, starting with Mina; after those, each again with every family name. */
export function staffName(words: Words, index: number): string {
  const { firstSyllables: firsts, secondSyllables: seconds } = words;
  const given =
    nth(firsts, index) + nth(seconds, (index % firsts.length) + Math.floor(index / firsts.length));
  const round = Math.floor(index / (firsts.length * seconds.length));
  return round === 0 ? given : words.fullName(nth(words.families, round - 1), given);
}
