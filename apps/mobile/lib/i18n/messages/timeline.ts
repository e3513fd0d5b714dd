import { defineMessages } from '../defineMessages';

export const timeline = defineMessages(
  {
    finished: '{{count}} finished',
    tasks: { show: 'Show tasks', hide: 'Hide tasks' },
    sameDay: 'Same day as {{names}}',
    sharesDays: 'Shares days with {{names}}',
    shortVisit: 'Short visit',
    alsoWorks: 'Also works {{dates}}',
    away: 'The crew is away {{dates}}',
    stray: {
      otherYear: 'Pinned in {{year}}, long after the work before it. Check the year.',
      banner: '{{name}}, {{date}}: {{note}}',
    },
    reorder: {
      open: 'Reorder',
      hint: 'Drag a row by its handle, or use its arrows.',
      up: 'Move {{name}} up',
      down: 'Move {{name}} down',
      moved: '{{name}} is now {{place}} of {{total}}.',
    },
  },
  {
    finished: '끝난 공정 {{count}}개',
    tasks: { show: '작업 내용 보기', hide: '작업 내용 접기' },
    sameDay: '같은 날 작업: {{names}}',
    sharesDays: '함께 작업: {{names}}',
    shortVisit: '잠깐 방문',
    alsoWorks: '{{dates}}에도 작업해요',
    away: '{{dates}}에는 작업자가 못 와요',
    stray: {
      otherYear: '앞 공정보다 한참 뒤인 {{year}}년에 고정했어요. 연도가 맞는지 확인해 주세요.',
      banner: '{{name}} {{date}}: {{note}}',
    },
    reorder: {
      open: '순서 바꾸기',
      hint: '손잡이를 끌거나 화살표를 눌러 옮겨요.',
      up: '{{name}} 위로',
      down: '{{name}} 아래로',
      moved: '{{name}}: {{total}}개 중 {{place}}번째로 옮겼어요.',
    },
  },
);
