import { defineMessages } from '../defineMessages';

export const settings = defineMessages(
  {
    title: 'Settings',
    notifications: {
      title: 'Notifications',
      detail: 'Around 20:00 the day before a process starts, and 08:00 on the day',
      refused: 'This device does not allow notifications from Chagok.',
      unsupported: 'The web version cannot send reminders. Turn them on in the phone app.',
    },
    enableInSystem: 'Enable in system settings',
    language: 'Language',
    languages: { en: 'English', ko: '한국어' },
    offDays: {
      title: 'Custom non-work days',
      hint: 'Weekends and public holidays are already off. Add days such as a lift inspection.',
      add: 'Add non-work day',
      date: 'Date',
      label: 'Reason (optional)',
      dateNeeded: 'Choose a date',
      alreadyOff: 'This day is already off',
      remove: 'Remove {{date}}',
      removed: 'Removed {{date}}',
      pinned:
        '{{process}} in “{{name}}” is pinned to {{date}}, a non-work day. It has not been moved.',
      limit: 'You can have at most {{limit}} non-work days',
      needsReview: 'The dates of “{{name}}” need review. They have not been moved.',
      review: 'Open plan',
      reviewOne: 'Open plan {{name}}',
    },
    account: {
      title: 'Account',
      signedInAs: 'Signed in as {{name}}',
      signOut: 'Sign out',
      unsentTitle: 'Sign out with unsent edits?',
      unsent:
        '{{count}} edits have not been sent. They stay on this device until you sign in here again.',
      unsent_one: '1 edit has not been sent. It stays on this device until you sign in here again.',
      linksOpen: '{{count}} links that you closed are not revoked yet, and will still open.',
      linksOpen_one: 'A link that you closed is not revoked yet, and will still open.',
    },
    deletion: {
      open: 'Delete my account and data',
      title: 'Delete your account?',
      message:
        'This erases your plans, expenses, defects, photos and links, and disconnects Chagok from Kakao. It cannot be undone.',
      word: 'DELETE',
      label: 'Type {{word}} to confirm',
      confirm: 'Delete for good',
      offline: 'Connect to delete your account.',
      failed: 'The deletion could not be confirmed. Check your connection and try again.',
    },
  },
  {
    title: '설정',
    notifications: {
      title: '알림',
      detail: '공정 시작 전날 저녁 8시와 당일 아침 8시쯤 알려 드려요',
      refused: '이 기기에서 차곡 알림이 꺼져 있어요.',
      unsupported: '웹에서는 알림을 보낼 수 없어요. 휴대폰 앱에서 켜 주세요.',
    },
    enableInSystem: '시스템 설정에서 켜기',
    language: '언어',
    languages: { en: 'English', ko: '한국어' },
    offDays: {
      title: '공사 쉬는 날',
      hint: '주말과 공휴일은 이미 빠져 있어요. 승강기 점검일처럼 공사할 수 없는 날을 추가하세요.',
      add: '쉬는 날 추가',
      date: '날짜',
      label: '사유 (선택)',
      dateNeeded: '날짜를 선택해 주세요',
      alreadyOff: '이미 쉬는 날이에요',
      remove: '{{date}} 삭제',
      removed: '쉬는 날에서 뺐어요: {{date}}',
      pinned:
        '‘{{name}}’의 {{process}} 공정이 쉬는 날인 {{date}}에 고정돼 있어요. 날짜는 그대로예요.',
      limit: '쉬는 날은 {{limit}}개까지 추가할 수 있어요',
      needsReview: '‘{{name}}’ 일정을 다시 확인해 주세요. 저장한 날짜는 그대로예요.',
      review: '계획 열기',
      reviewOne: '{{name}} 계획 열기',
    },
    account: {
      title: '계정',
      signedInAs: '{{name}} 님으로 로그인했어요',
      signOut: '로그아웃',
      unsentTitle: '그래도 로그아웃할까요?',
      unsent:
        '아직 보내지 못한 변경이 {{count}}건 있어요. 이 기기에서 다시 로그인하면 이어서 보내요.',
      linksOpen: '링크 {{count}}개는 아직 공유가 중지되지 않아 계속 열려요.',
    },
    deletion: {
      open: '계정과 데이터 삭제',
      title: '계정을 삭제할까요?',
      message:
        '계획, 지출, 하자, 사진, 공유 링크가 모두 삭제되고 카카오 연결도 끊어져요. 되돌릴 수 없어요.',
      word: '삭제',
      label: '확인을 위해 ‘{{word}}’라고 입력해 주세요',
      confirm: '영구 삭제',
      offline: '계정을 삭제하려면 인터넷에 연결해 주세요.',
      failed: '삭제됐는지 확인하지 못했어요. 연결을 확인하고 다시 시도해 주세요.',
    },
  },
);
