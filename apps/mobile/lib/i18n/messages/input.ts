import { defineMessages } from '../defineMessages';

export const input = defineMessages(
  {
    required: 'This is needed',
    tooLong: 'Use at most {{count}} characters',
    unstorable: 'This holds a character that cannot be stored; type it again',
    date: 'Enter a real date from {{firstDate}} to {{lastDate}}',
    days: 'Enter a whole number of days from {{min}} to {{max}}',
    krwHint: 'For example 3,500,000 or 350만',
    krw: {
      empty: 'Enter an amount',
      negative: 'An amount cannot be negative',
      range: 'That is a range; enter one amount',
      not_amount: 'That is not an amount; try 3,500,000 or 350만',
      not_whole: 'Enter whole won, with no decimals',
      ambiguous_point: 'Is that dot a decimal point? For thousands use a comma, as in 3,500',
      ambiguous_unit: 'The last number needs its unit, as in 1억 2천만 or 3만 5천',
      too_large: 'The most is ₩10,000,000,000',
    },
    area: {
      empty: 'Enter the area',
      not_area: 'That is not an area; try 84.9 or 25평',
      too_small: 'The least is 1 m²',
      too_large: 'The most is 1,000 m²',
    },
  },
  {
    required: '꼭 입력해 주세요',
    tooLong: '{{count}}자까지 쓸 수 있어요',
    unstorable: '저장할 수 없는 문자가 있어요. 다시 입력해 주세요',
    date: '{{firstDate}}부터 {{lastDate}} 사이의 실제 날짜를 입력해 주세요',
    days: '{{min}}일부터 {{max}}일까지 숫자로 입력해 주세요',
    krwHint: '예: 3,500,000 또는 350만',
    krw: {
      empty: '금액을 입력해 주세요',
      negative: '금액은 0원 이상이어야 해요',
      range: '범위 말고 금액 하나만 입력해 주세요',
      not_amount: '금액을 읽을 수 없어요. 예: 3,500,000 또는 350만',
      not_whole: '소수점 없이 원 단위로 입력해 주세요',
      ambiguous_point: '소수점인지 알 수 없어요. 천 단위는 3,500처럼 쉼표를 써 주세요',
      ambiguous_unit: '1억 2천만, 3만 5천처럼 마지막 단위까지 써 주세요',
      too_large: '100억 원까지 입력할 수 있어요',
    },
    area: {
      empty: '면적을 입력해 주세요',
      not_area: '면적을 읽을 수 없어요. 예: 84.9 또는 25평',
      too_small: '1㎡ 이상이어야 해요',
      too_large: '1,000㎡까지 입력할 수 있어요',
    },
  },
);
