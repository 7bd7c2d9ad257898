import type { Translation } from '../../translation';
import type { overview as english } from '../en/overview';

export const overview: Translation<typeof english> = {
  hideAmounts: '금액 숨기기',
  save: '이미지 저장',
  share: '이미지 공유',
  saved: '이미지를 저장했습니다',
  failed: '이미지를 만들지 못했습니다. 다시 시도하세요.',
  refused: {
    title: '사진 저장을 허용해 주세요',
    message: '현황 이미지를 사진 보관함에 저장하려면 권한이 필요합니다.',
    open: '설정 열기',
  },
  inRoom: '룸 {{count}}',
  waiting: '대기 {{count}}',
  minutes: '{{count}}분',
};
