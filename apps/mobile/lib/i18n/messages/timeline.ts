import { defineMessages } from '../defineMessages';

export const timeline = defineMessages(
  {
    finished: '{{count}} finished',
    tasks: { show: 'Show tasks', hide: 'Hide tasks' },
    sharesWith: 'On site with {{names}}',
    hold: {
      drying: '{{subject}} first',
      wait: 'After {{other}} and its wait',
      previous: 'After {{other}}',
      sameDay: 'After {{other}}, on the same day',
      flatTaken: 'After {{other}}: one crew at a time',
      crewFree: 'The crew is free from {{date}}',
    },
    waitWorkDays: '{{count}} work days',
    waitWorkDays_one: '1 work day',
    shortVisit: 'Short visit',
    alsoWorks: 'Works on {{dates}}',
    away: 'The crew is away on {{dates}}',
    stray: {
      pill: 'Pinned: check the date',
      beforeStart: 'Check this date: {{name}} is pinned to {{date}}, before the plan’s start.',
      otherYear: 'Check the year: {{name}} is pinned to {{date}}.',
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
    sharesWith: '같은 날 작업: {{names}}',
    hold: {
      drying: '{{subject}} 후에 시작',
      wait: '{{other}} 대기가 끝난 뒤 시작',
      previous: '{{other}} 끝난 뒤 시작',
      sameDay: '{{other}} 끝나고 같은 날 시작',
      flatTaken: '{{other}} 작업이 끝나야 현장이 비어요',
      crewFree: '작업자가 {{date}}부터 가능해요',
    },
    waitWorkDays: '평일 {{count}}일',
    shortVisit: '짧은 방문',
    alsoWorks: '{{dates}}에도 작업해요',
    away: '{{dates}}에는 작업자가 못 와요',
    stray: {
      pill: '고정 날짜 확인 필요',
      beforeStart: '{{name}} 날짜를 확인해 주세요. {{date}}은 계획 시작일보다 앞이에요.',
      otherYear: '{{name}} 연도를 확인해 주세요. {{date}}에 고정되어 있어요.',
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
