import { defineMessages } from '../defineMessages';

export const reminders = defineMessages(
  {
    channel: 'Schedule reminders',
    dayBefore: '{{name}} starts tomorrow',
    startDay: '{{name}} starts today',
    todos: '{{plan}}: {{count}} things to do',
    todos_one: '{{plan}}: 1 thing to do',
    late: '{{title}} (late)',
    failed: 'Reminders could not be updated. Open the app again to retry.',
  },
  {
    channel: '공정 알림',
    dayBefore: '내일 {{name, subject}} 시작돼요',
    startDay: '오늘 {{name, subject}} 시작돼요',
    todos: '{{plan}} 할 일 {{count}}개',
    late: '{{title}} (기한 지남)',
    failed: '알림을 맞추지 못했어요. 앱을 다시 열면 한 번 더 시도해요.',
  },
);
