import { defineMessages } from '../defineMessages';

export const estimates = defineMessages(
  {
    title: 'Estimates',
    total: 'Estimates',
    left: 'Budget left',
    share: '{{percent}}% of the budget',
    unpriced: '{{count}} processes have no price yet',
    unpriced_one: '1 process has no price yet',
    hint: 'Type amounts as you would say them: 3,500,000 or 350만. Enter 0 for work that costs nothing.',
    ownStage: 'Your own processes',
  },
  {
    title: '예상 비용',
    total: '예상 비용 합계',
    left: '남은 예산',
    share: '예산의 {{percent}}%',
    unpriced: '비용 미입력 {{count}}개',
    hint: '3,500,000이나 350만처럼 편하게 입력하세요. 돈이 들지 않는 공정은 0을 넣어 주세요.',
    ownStage: '직접 추가한 공정',
  },
);
