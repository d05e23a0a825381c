export default {
  en: {
    sync: { clash: null, check: null },
    versions: {
      title: 'Earlier versions',
      replaced: 'Replaced: {{when}}',
      restored: 'Restored',
      born: 'born {{date}}',
      due: 'due {{date}}',
    },
    clash: {
      changed: '{{record}} was changed on two phones.\nKept: {{kept}}\nThe other: {{other}}',
      deleted: '{{record}} was deleted on one phone, and changed on another to: {{other}}',
      useOther: 'Use the other',
    },
  },
  ko: {
    sync: { clash: null, check: null },
    versions: {
      title: '이전 내용',
      replaced: '바뀐 때: {{when}}',
      restored: '복원했어요',
      born: '{{date}} 출생',
      due: '출산 예정일 {{date}}',
    },
    clash: {
      changed:
        '{{record}} 기록을 두 휴대폰에서 다르게 수정했어요.\n남긴 내용: {{kept}}\n다른 내용: {{other}}',
      deleted:
        '{{record}} 기록을 한 휴대폰에서는 삭제하고, 다른 휴대폰에서는 수정했어요.\n수정한 내용: {{other}}',
      useOther: '다른 내용으로 바꾸기',
    },
  },
  us: {},
};
