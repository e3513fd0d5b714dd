import { defineMessages } from '../defineMessages';

export const planForm = defineMessages(
  {
    createTitle: 'Create plan',
    name: 'Name',
    nameHint: 'Crews see it in your texts and links',
    startDate: 'Start date',
    past: 'Choose today or a later date',
    budget: 'Total budget',
    area: 'Area',
    areaHint: 'The flat’s own floor area, in m² or 평',
    pyeongNote:
      'A flat sold as {{pyeong}}평 usually has {{area}} of its own; the rest is shared space.',
    useArea: 'Use {{area}}',
    moveIn: 'Move-in date (optional)',
    clearMoveIn: 'Remove move-in date',
    moveInBeforeStart: 'Move-in cannot be before the start date',
    pins: {
      passed: 'With this start, {{count}} pins are too early',
      passed_one: 'With this start, a pin is too early',
      moves: '{{name}}: {{from}} → {{to}}',
      stays: '{{name}}: stays on {{from}}',
      move: 'Move the pins along',
    },
    deleteOther: 'Delete “{{name}}”',
    movesDates:
      'A new start, area or move-in opens as a draft. Saved dates change only when you save the schedule.',
  },
  {
    createTitle: '새 계획',
    name: '계획 이름',
    nameHint: '작업자에게 보내는 문자와 링크에도 표시돼요',
    startDate: '시작일',
    past: '오늘이나 그 뒤의 날짜를 골라 주세요',
    budget: '총예산',
    area: '전용면적',
    areaHint: '㎡나 평으로 입력해 주세요',
    pyeongNote: '{{pyeong}}평형 아파트의 전용면적은 보통 {{area}}예요. 나머지는 공용 면적이에요.',
    useArea: '{{area}}로 입력',
    moveIn: '입주일 (선택)',
    clearMoveIn: '입주일 지우기',
    moveInBeforeStart: '입주일은 시작일보다 빠를 수 없어요',
    pins: {
      passed: '시작일을 미루면 고정한 날짜 {{count}}개가 너무 일러요',
      moves: '{{name}}: {{from}} → {{to}}',
      stays: '{{name}}: {{from}} 그대로',
      move: '고정한 날짜도 함께 미루기',
    },
    deleteOther: '‘{{name}}’ 삭제',
    movesDates:
      '시작일, 면적, 입주일을 바꾸면 변경안으로 열려요. 일정 화면에서 저장해야 날짜가 바뀌어요.',
  },
);
