import { defineMessages } from '../defineMessages';

export const risks = defineMessages(
  {
    title: 'Check these dates',
    count: '{{count}} warnings on these dates. Tap to see why.',
    count_one: '1 warning on these dates. Tap to see why.',
    settledCount: '{{count}} accepted warnings',
    settledCount_one: '1 accepted warning',
    noneNew: 'No new warnings.',
    settled: 'Accepted',
    kind: {
      short_wait: 'Short wait',
      unfinished: 'Starts too soon',
      reversed_order: 'Reversed order',
      overlap: 'Overlap',
      noise: 'Noise on a day off',
    },
    cause: {
      pin: '{{name}} is pinned to {{date}}',
      started: '{{name}} started on {{date}}',
      order: '{{name}} is out of its usual order',
      date: '{{name}} starts on {{date}}',
      crew: '{{name}} works on days off',
    },
    shortWait: '{{name}} needs {{waitFor}} for {{length}}; it starts {{early}} early.',
    shortOwnWait: '{{name}} needs a wait of {{length}} after {{other}}; it starts {{early}} early.',
    unfinished: '{{name}} needs {{other}} finished first; it starts {{early}} early.',
    reversed: '{{name}} comes after {{other}} in the order, but starts {{early}} before it.',
    reversedNeeded: '{{name}} should follow {{other}}, but starts {{early}} before it. {{why}}',
    overlap:
      '{{name}} would share the site with {{other}}, which runs until {{end}}; it starts {{early}} early.',
    noise:
      '{{name}} is noisy, and works on {{dates}}. Most buildings forbid noisy work on weekends and holidays; ask the management office.',
    more: 'Show {{count}} more',
    fix: 'Fix',
    fixAll: 'Fix all',
    fixed: '{{count}} pins changed',
    fixed_one: '1 pin changed',
    restoreOrder: 'Restore order',
    useSafeDay: 'Use the earliest safe day, {{date}}',
    saveAnyway: 'Save anyway',
    inCure: {
      title: 'The wait is not over',
      unfinished:
        '{{other}} is not marked as done, so its wait has not begun. If it has ended, record that first.',
      confirm: 'Record the start anyway',
    },
  },
  {
    title: '이 날짜를 확인해 주세요',
    count: '주의할 점이 {{count}}개 있어요. 눌러서 이유를 확인하세요.',
    settledCount: '확인하고 넘어간 주의 사항 {{count}}개',
    noneNew: '새로 주의할 점은 없어요.',
    settled: '이미 확인한 내용',
    kind: {
      short_wait: '대기 기간 부족',
      unfinished: '앞 공정 미완료',
      reversed_order: '순서 뒤바뀜',
      overlap: '일정 겹침',
      noise: '쉬는 날 소음',
    },
    cause: {
      pin: '{{name}}: {{date}}에 고정됨',
      started: '{{name}}: {{date}}에 시작함',
      order: '{{name}}: 일반적인 순서와 다름',
      date: '{{name}}: {{date}}에 시작',
      crew: '{{name}}: 쉬는 날에도 작업',
    },
    shortWait: '{{name}} 전에 {{waitFor}} 기간({{length}})이 필요한데, {{early}} 일찍 시작해요.',
    shortOwnWait:
      '{{name, topic}} {{other}} 후 {{length}}을 기다려야 하는데, {{early}} 일찍 시작해요.',
    unfinished: '{{name, topic}} {{other, subject}} 끝나야 할 수 있는데, {{early}} 일찍 시작해요.',
    reversed: '{{name, topic}} {{other}} 다음 순서인데, {{early}} 먼저 시작해요.',
    reversedNeeded: '{{name, topic}} {{other}} 뒤에 해야 하는데, {{early}} 먼저 시작해요. {{why}}',
    overlap: '{{name, subject}} {{end}}까지 하는 {{other, with}} 겹쳐요. {{early}} 일찍 시작해요.',
    noise:
      '{{name, topic}} 소음이 큰데 {{dates}}에 작업해요. 대부분의 아파트는 주말과 공휴일에 소음 공사를 금지하니 관리사무소에 확인해 주세요.',
    more: '{{count}}개 더 보기',
    fix: '고치기',
    fixAll: '모두 고치기',
    fixed: '고정 날짜 {{count}}개를 바꿨어요',
    restoreOrder: '원래 순서로',
    useSafeDay: '안전한 첫날인 {{date}}에 시작',
    saveAnyway: '그대로 저장',
    inCure: {
      title: '아직 대기 기간이에요',
      unfinished:
        '{{other, subject}} 아직 완료로 기록되지 않아서 대기 기간이 시작되지 않은 것으로 봐요. 이미 끝났다면 완료부터 기록해 주세요.',
      confirm: '그래도 시작으로 기록',
    },
  },
);
