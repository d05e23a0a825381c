export default {
  en: {
    crossed: {
      title: 'Changed while you were typing',
      message: 'The log now says:',
      value: '{{label}}: {{value}}',
      empty: 'none',
      keep: 'Keep that',
      replace: 'Replace it with mine',
    },
    profile: {
      dueDate: 'Due date',
      dueDateHint:
        'Optional. For a baby born 3 weeks early or more, Growth also uses the corrected age.',
      clearDueDate: 'Remove the due date',
    },
    sounds: { timer: 'Sleep timer, in minutes' },
    errors: { due_date_far: 'This is too far from the birth date. Check both dates.' },
  },
  ko: {
    crossed: {
      title: '입력하는 동안 내용이 바뀌었어요',
      message: '지금은 이렇게 기록되어 있어요.',
      value: '{{label}}: {{value}}',
      empty: '없음',
      keep: '그대로 두기',
      replace: '내가 입력한 내용으로 바꾸기',
    },
    profile: {
      dueDate: '출산 예정일',
      dueDateHint: '선택 사항이에요. 3주 이상 일찍 태어났다면 교정 연령 백분위도 보여 드려요.',
      clearDueDate: '출산 예정일 지우기',
    },
    sounds: { timer: '꺼짐 예약 (분)' },
    errors: { due_date_far: '생년월일과 차이가 너무 커요. 두 날짜를 확인해 주세요.' },
  },
  us: {},
};
