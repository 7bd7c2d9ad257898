import type { Translation } from '../../translation';
import type { sync as english } from '../en/sync';

export const sync: Translation<typeof english> = {
  offline_other: '오프라인 – 변경 {{count}}건 대기 중',
  toReview_other: '확인할 변경 {{count}}건',
  review: '확인',
  unreachable: '서버에 연결할 수 없습니다. 연결을 확인하고 다시 시도하세요.',
  restored: '서버가 백업에서 복원되어 변경 일부가 빠졌습니다.',
};
