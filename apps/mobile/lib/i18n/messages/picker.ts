import { defineMessages } from '../defineMessages';

export const picker = defineMessages(
  {
    title: 'Pick processes',
    starters: 'Starter sets',
    set: {
      wallpaperAndFloor: 'Wallpaper and floor',
      bathroom: 'Bathroom',
      kitchen: 'Kitchen',
      wholeHome: 'Whole home',
    },
    typical: 'Days and waits are typical values. Confirm them with each crew.',
    scaled: '{{days}} for {{area}}',
    wait: 'then wait {{length}}',
    finish: 'finishes {{date}}',
    none: 'Tick at least one process',
    arrange: 'Arrange',
  },
  {
    title: '공정 고르기',
    starters: '많이 하는 공사',
    set: {
      wallpaperAndFloor: '도배·바닥',
      bathroom: '욕실',
      kitchen: '주방',
      wholeHome: '집 전체',
    },
    typical: '작업일과 대기 기간은 일반적인 값이에요. 작업자와 꼭 확인해 주세요.',
    scaled: '{{days}} ({{area}} 기준)',
    wait: '대기 {{length}}',
    finish: '{{date}} 완료 예정',
    none: '공정을 하나 이상 골라 주세요',
    arrange: '일정 짜기',
  },
);
