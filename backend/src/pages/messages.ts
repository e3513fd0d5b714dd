import { DEFECT_WORDS, LIMITS } from '@chagok/contract';

export const LANGUAGES = ['en', 'ko'] as const;

export type Language = (typeof LANGUAGES)[number];

const en = {
  product: 'Chagok',
  shared: {
    title: 'Shared defects',
    preview: 'Photos and notes of the defects to look at.',
    count: (count: number) => (count === 1 ? '1 defect' : `${count} defects`),
    until: (time: string) => `Opens until ${time}, Korean time`,
    none: 'The defects in this link were deleted.',
    photo: (number: number, total: number) => `Photo ${number} of ${total}`,
    hint: 'Tap a photo to enlarge it.',
    ...DEFECT_WORDS.en,
  },
  notices: {
    linkExpired: { title: 'This link has expired', text: 'Ask the sender for a new one.' },
    notFound: { title: 'There is nothing here', text: 'It may have been deleted.' },
    tryLater: { title: 'This page did not load', text: 'Try again in a minute.' },
    accountDeleted: {
      title: 'Your account is deleted',
      text: 'Your plans, photos and links are erased. Remove the app to clear the copy on your phone.',
    },
    noAccount: {
      title: 'There was nothing to delete',
      text: 'Chagok holds no data for this Kakao account. If you have another, start again with that one.',
    },
  },
  deletion: {
    title: 'Delete my account and data',
    what: 'This erases your plans, expenses, defects, photos and shared links, and disconnects Chagok from your Kakao account. It cannot be undone.',
    how: 'Sign in first, so that we know which account is yours. You confirm on the next page.',
    signIn: 'Login with Kakao',
    failed: 'Sign-in failed, try again',
    word: 'DELETE',
    label: 'Type DELETE to confirm',
    mistyped: 'That is not the word. Nothing was deleted.',
    cancel: 'Cancel',
  },
  local: {
    title: 'Local sign-in',
    banner: 'This is not Kakao. It stands in for Kakao while this backend has no Kakao keys.',
    name: 'Name',
    hint: 'Any name will do. The same name opens the same account.',
    invalid: `Enter a name of 1 to ${LIMITS.labelLength} characters.`,
    submit: 'Continue',
    cancel: 'Cancel',
  },
};

export type Messages = typeof en;

const ko: Messages = {
  product: '차곡',
  shared: {
    title: '하자 내역',
    preview: '하자 사진과 메모를 확인해 주세요.',
    count: (count) => `하자 ${count}건`,
    until: (time) => `${time}까지 볼 수 있어요`,
    none: '이 링크에 담긴 하자가 모두 삭제됐어요.',
    photo: (number, total) => `사진 ${total}장 중 ${number}번째`,
    hint: '사진을 누르면 크게 볼 수 있어요.',
    ...DEFECT_WORDS.ko,
  },
  notices: {
    linkExpired: { title: '만료된 링크예요', text: '보낸 분에게 새 링크를 요청해 주세요.' },
    notFound: { title: '찾을 수 없어요', text: '이미 삭제됐을 수 있어요.' },
    tryLater: { title: '페이지를 불러오지 못했어요', text: '잠시 후 다시 시도해 주세요.' },
    accountDeleted: {
      title: '계정을 삭제했어요',
      text: '계획과 사진, 공유 링크를 모두 지웠어요. 휴대폰에 남은 사본은 앱을 삭제하면 함께 지워져요.',
    },
    noAccount: {
      title: '삭제할 데이터가 없어요',
      text: '이 카카오 계정으로 저장된 데이터가 없어요. 다른 계정을 쓰셨다면 그 계정으로 다시 시도해 주세요.',
    },
  },
  deletion: {
    title: '계정과 데이터 삭제',
    what: '계획, 지출, 하자, 사진, 공유 링크를 모두 지우고 카카오 계정 연결을 끊어요. 삭제하면 되돌릴 수 없어요.',
    how: '어느 계정인지 확인할 수 있게 먼저 로그인해 주세요. 다음 화면에서 한 번 더 확인해요.',
    signIn: '카카오 로그인',
    failed: '로그인하지 못했어요. 다시 시도해 주세요',
    word: '삭제',
    label: '계속하려면 ‘삭제’라고 입력해 주세요',
    mistyped: '입력한 글자가 달라요. 아직 아무것도 지우지 않았어요.',
    cancel: '취소',
  },
  local: {
    title: '로컬 로그인',
    banner: '카카오 로그인이 아니에요. 카카오 키가 없는 서버에서만 대신 쓰는 화면이에요.',
    name: '이름',
    hint: '아무 이름이나 괜찮아요. 같은 이름을 쓰면 같은 계정이 열려요.',
    invalid: `이름을 1~${LIMITS.labelLength}자로 입력해 주세요.`,
    submit: '계속',
    cancel: '취소',
  },
};

export const MESSAGES: Record<Language, Messages> = { en, ko };

export function isDeletionWord(typed: string): boolean {
  const word = typed.normalize('NFKC').trim().toUpperCase();
  return LANGUAGES.some((language) => MESSAGES[language].deletion.word === word);
}
