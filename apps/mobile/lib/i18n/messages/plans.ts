import { defineMessages } from '../defineMessages';

export const plans = defineMessages(
  {
    create: 'Create',
    empty: 'No plans yet',
    emptyHint:
      'Pick the work you need. Chagok puts it in order, with drying waits and holidays built in.',
    loading: 'Loading your plans…',
    failed: 'Your plans could not be loaded. Check the connection.',
    gone: 'This plan is no longer here',
    showAll: 'Show my plans',
    limit: 'Delete a plan to start another',
    refused:
      'Your account already has two plans, so this one is only on this device. Delete a plan and it will upload.',
    settings: 'Settings',
    startsOn: 'Starts {{date}}',
    progress: 'Progress',
    remaining: 'Budget remaining',
    flag: {
      draft: 'Draft',
      unsaved: 'Unsaved changes',
      review: 'Needs review',
      overdue: '{{count}} overdue',
    },
    menu: {
      open: 'Menu for {{name}}',
      edit: 'Edit plan',
      pick: 'Pick processes',
      estimates: 'Estimates',
      delete: 'Delete plan',
    },
    delete: {
      title: 'Delete “{{name}}”?',
      holds: 'It holds {{contents}}.',
      message:
        'Everything in it goes, on all your devices, with its photos, links and reminders. This cannot be undone.',
      expenses: '{{count}} expenses',
      expenses_one: '1 expense',
      defects: '{{count}} defects',
      defects_one: '1 defect',
    },
  },
  {
    create: '새 계획 만들기',
    empty: '아직 계획이 없어요',
    emptyHint: '필요한 공정만 고르면 건조 시간과 공휴일까지 챙겨서 순서대로 일정을 짜 드려요.',
    loading: '계획을 불러오고 있어요…',
    failed: '계획을 불러오지 못했어요. 인터넷 연결을 확인해 주세요.',
    gone: '이 계획은 삭제되었어요',
    showAll: '내 계획 보기',
    limit: '새로 만들려면 계획 하나를 삭제해 주세요',
    refused:
      '계정에 이미 계획이 2개 있어서 이 계획은 이 기기에만 있어요. 계획 하나를 삭제하면 바로 올라가요.',
    settings: '설정',
    startsOn: '{{date}} 시작',
    progress: '진행률',
    remaining: '남은 예산',
    flag: {
      draft: '작성 중',
      unsaved: '저장 안 한 변경',
      review: '일정 확인 필요',
      overdue: '지연 {{count}}건',
    },
    menu: {
      open: '{{name}} 메뉴',
      edit: '계획 수정',
      pick: '공정 고르기',
      estimates: '예상 비용',
      delete: '계획 삭제',
    },
    delete: {
      title: '‘{{name}}’ 계획을 삭제할까요?',
      holds: '{{contents, subject}} 들어 있어요.',
      message: '사진, 공유 링크, 알림까지 모든 기기에서 함께 삭제돼요. 되돌릴 수 없어요.',
      expenses: '지출 {{count}}건',
      defects: '하자 {{count}}건',
    },
  },
);
