import type { DefectStatus, DefectType } from './defect';

/** Shared by the app and the page that a link opens, so that owner and crew read the same words. */
export const DEFECT_WORDS = {
  en: {
    types: {
      crack: 'Crack',
      stain: 'Stain',
      gap: 'Gap',
      scratch: 'Scratch',
      leak: 'Leak',
      uneven: 'Uneven',
      other: 'Other',
    },
    statuses: { open: 'Open', fixed: 'Fixed' },
  },
  ko: {
    types: {
      crack: '균열',
      stain: '얼룩',
      gap: '틈새',
      scratch: '긁힘',
      leak: '누수',
      uneven: '단차',
      other: '기타',
    },
    statuses: { open: '미해결', fixed: '보수 완료' },
  },
} satisfies Record<
  string,
  { types: Record<DefectType, string>; statuses: Record<DefectStatus, string> }
>;
