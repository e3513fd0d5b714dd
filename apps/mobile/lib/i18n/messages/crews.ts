import { defineMessages } from '../defineMessages';

export const crews = defineMessages(
  {
    title: 'Saved. Tell the crews',
    intro: 'The dates of {{count}} processes changed.',
    intro_one: 'The dates of 1 process changed.',
    noPhone: 'No phone number yet',
    call: 'Call',
    sms: 'Text',
    copy: 'Copy',
    line: {
      moved: '{{old}}\n→ {{dates}}',
      added: 'New: {{dates}}',
      removed: 'Cancelled: {{old}}',
    },
    message: {
      moved: '[{{plan}}] {{name}} has moved from {{old}} to {{dates}}. Does that work for you?',
      added: '[{{plan}}] {{name}} is planned for {{dates}}. Does that work for you?',
      removed: '[{{plan}}] {{name}} on {{old}} is cancelled. Sorry for the change.',
    },
    share: 'Share schedule',
    copySchedule: 'Copy as text',
    exportCalendar: 'Export calendar file (.ics)',
    exportFailed: 'The calendar file could not be exported',
    savedOnly: 'These are the saved dates. Save your draft first to share the new ones.',
    text: {
      provisional: '{{name}} (dates not final)',
      noisy: 'Noisy days: {{dates}}',
    },
  },
  {
    title: '저장했어요. 작업자에게 알려 주세요',
    intro: '공정 {{count}}개의 날짜가 바뀌었어요.',
    noPhone: '전화번호 없음',
    call: '전화',
    sms: '문자',
    copy: '복사',
    line: {
      moved: '{{old}}\n→ {{dates}}',
      added: '새 일정 {{dates}}',
      removed: '취소 {{old}}',
    },
    message: {
      moved:
        '[{{plan}}] {{name}} 일정이 바뀌었습니다. 기존 {{old}}, 변경 {{dates}}. 가능하신지 확인 부탁드립니다.',
      added: '[{{plan}}] {{name}} 일정은 {{dates}}입니다. 가능하신지 확인 부탁드립니다.',
      removed: '[{{plan}}] {{old}} {{name}} 일정이 취소되었습니다. 양해 부탁드립니다.',
    },
    share: '일정 공유',
    copySchedule: '글로 복사',
    exportCalendar: '캘린더 파일(.ics) 내보내기',
    exportFailed: '캘린더 파일을 내보내지 못했어요',
    savedOnly: '저장된 날짜 기준이에요. 바뀐 날짜를 공유하려면 먼저 저장해 주세요.',
    text: {
      provisional: '{{name}} (확정 전)',
      noisy: '소음이 나는 날: {{dates}}',
    },
  },
);
