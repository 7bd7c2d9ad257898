import type { Translation } from '../../translation';
import type { refusals as english } from '../en/refusals';

export const refusals: Translation<typeof english> = {
  malformed: '올바르지 않은 변경입니다: {{detail}}',
  forbidden: '이 작업을 할 권한이 없습니다.',
  not_found: '대상을 찾을 수 없습니다.',
  duplicate_id: '이미 등록되어 있습니다.',
  discarded: '삭제한 변경입니다.',
  not_stored: '서버가 이 변경을 저장하지 못했습니다.',
  archived: '{{name}}: 보관된 항목입니다.',
  name_taken: '{{name}}: 이미 있는 이름입니다.',
  voided: '이미 무효 처리되었습니다.',

  needs_connection: '연결이 필요합니다. 온라인 상태에서 다시 시도하세요.',
  no_answer: '서버가 응답하지 않았습니다. 저장되었는지 확인한 뒤 다시 시도하세요.',
  changes_pending: '이 기기에 아직 보내지 못한 변경이 있습니다. 전송된 뒤 다시 시도하세요.',
  storage_full: '기기의 저장 공간이 부족해 변경을 저장하지 못했습니다. 공간을 확보한 뒤 다시 시도하세요.',

  in_future: '아직 오지 않은 시각입니다.',
  ends_before_start: '종료 시각이 시작 시각보다 빠릅니다.',
  overlap: '{{name}} 님은 {{from}}부터 {{to}}까지 {{room}}번 룸에 있었습니다.',
  shift_overlap: '{{name}} 님은 그 시간에 다른 근무가 있습니다.',

  no_rate: '요금표가 아직 없습니다. 매장 설정에서 추가하세요.',
  rate_replaced: '그사이 요금표가 변경되었거나 보관되었습니다.',
  not_on_duty: '{{name}} 님은 출근 상태가 아닙니다.',
  already_on_duty: '{{name}} 님은 이미 출근했습니다.',
  shift_changed: '{{name}} 님은 그사이 다른 근무를 시작했습니다.',
  already_in_room: '{{name}} 님은 이미 {{room}}번 룸에 있습니다.',
  still_in_room: '{{name}} 님은 아직 {{room}}번 룸에 있습니다.',
  already_ended: '{{name}} 님은 이미 {{time}}에 퇴실했습니다.',
  not_ended: '아직 퇴실 처리되지 않았습니다.',
  reason_needed: '금액을 조정하려면 사유를 2자 이상 입력하세요.',
  override_changed: '그사이 다른 사람이 이 금액을 변경했습니다.',

  room_occupied: '{{room}}번 룸은 이미 사용 중입니다.',
  room_not_ready: '{{room}}번 룸은 아직 정리 중입니다.',
  room_changed: '그사이 다른 손님이 {{room}}번 룸을 사용했습니다.',
  session_ended: '{{room}}번 룸은 {{time}}에 퇴실 처리되었습니다.',
  later_stay: '{{name}} 님이 그 퇴실 시각 이후인 {{time}}에 {{room}}번 룸에 들어갔습니다.',
  stays_changed: '그사이 {{room}}번 룸에 다른 직원이 배정되었습니다.',
  not_waiting: '{{name}} 님은 더 이상 대기 명단에 없습니다.',

  day_closed: '{{date}} 영업일은 마감되었습니다. 대표가 마감을 해제할 수 있습니다.',
  day_not_closed: '{{date}} 영업일은 마감되지 않았습니다.',
  open_assignments: '아직 룸에 있는 직원이 있습니다: {{names}}',
  totals_changed: '초안을 표시한 뒤 합계가 바뀌었습니다.',

  no_chat: '없는 채팅방이거나 참여 중인 채팅방이 아닙니다.',
  no_message: '없는 메시지이거나 참여 중인 채팅방의 메시지가 아닙니다.',
  chat_members: '1:1 채팅은 상대 한 명, 그룹 채팅은 한 명 이상이 필요합니다.',
  blocked: '{{name}} 님과는 채팅을 시작할 수 없습니다.',
  block_self: '자신은 차단할 수 없습니다.',
  empty_message: '메시지가 비어 있습니다.',
  no_media: '파일이 업로드되지 않았습니다.',
  voice_too_long: '음성 메시지는 5분까지 보낼 수 있습니다.',

  last_owner: '마지막 대표는 역할을 바꾸거나 내보낼 수 없습니다.',
  not_a_member: '{{name}} 님은 더 이상 멤버가 아닙니다.',
  already_member: '이미 멤버입니다',
  code_invalid: '올바르지 않은 코드입니다',
  code_expired: '만료된 코드입니다',
};
