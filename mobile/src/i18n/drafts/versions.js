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
    errors: {
      child_has_records: 'Only a child with no records can be deleted.',
      first_child: 'The log’s first child can be put away, but not deleted.',
      last_child: 'One child has to stay on Home.',
      children_full: 'A log can hold six children.',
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
      replaced: '바뀐 시각: {{when}}',
      restored: '복원했어요',
      born: '{{date}}생',
      due: '출산 예정일 {{date}}',
    },
    errors: {
      child_has_records: '기록이 없는 아이만 삭제할 수 있어요.',
      first_child: '처음 등록한 아이는 삭제할 수 없어요. 대신 숨길 수 있어요.',
      last_child: '홈에는 아이가 한 명 이상 있어야 해요.',
      children_full: '아이는 6명까지 추가할 수 있어요.',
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
