import { defineMessages } from '../defineMessages';

export const signIn = defineMessages(
  {
    tagline: 'Pick the work you need, and get it in the right order, drying days included.',
    kakao: 'Login with Kakao',
    disclaimer:
      'Schedules are only suggestions. Confirm the dates with each crew; the final say is yours.',
    failed: 'Sign-in failed, try again',
    signingIn: 'Signing in…',
    expired: 'You were signed out. Sign in to the same account, and any unsent edits will be sent.',
    deleted: 'Your account and its data were deleted.',
  },
  {
    tagline: '필요한 공정만 고르면, 마르는 날까지 챙겨 순서대로 일정을 짜 드려요.',
    kakao: '카카오 로그인',
    disclaimer: '일정은 참고용 제안이에요. 최종 날짜는 작업자와 확인한 뒤 직접 정해 주세요.',
    failed: '로그인하지 못했어요. 다시 시도해 주세요.',
    signingIn: '로그인하는 중…',
    expired:
      '로그아웃되었어요. 같은 계정으로 다시 로그인하면 보내지 못한 변경 내용을 이어서 보내요.',
    deleted: '계정과 데이터를 모두 삭제했어요.',
  },
);
