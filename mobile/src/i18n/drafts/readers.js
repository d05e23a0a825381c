export default {
  en: {
    import: {
      questions: { child: null, encoding: 'Which of these is written correctly?' },
      children: {
        whose: 'Who is “{{name}}” in these files?',
        whoseUnnamed: 'Whose are the records that name no child?',
        new: 'A new child',
        nobody: 'Leave out',
        done: 'Continue with this child',
      },
      otherChild:
        'The files say {{name}}, and the records would be {{baby}}’s. Is it the same baby?',
      correct: 'Correct {{records}}',
      corrected: 'Corrects {{records}} from an earlier import.',
      moved:
        '{{records}} may be here already, at another time or as another kind. Home will offer a review.',
      effect:
        'What was imported before is not added again, and none of your edits is overwritten. Times with no time zone are read in this phone’s. You can undo the import in Settings for 30 days.',
      refusals: {
        unknown_format:
          '{{name}} is not an export that this app knows. If it is one that you edited, choose the original.',
        not_utf8: null,
        not_text:
          '{{name}} is not text: it may be a photo, or an app’s backup. Choose an exported CSV, text or zip file.',
        long_row:
          'Row {{row}} of {{name}} has more than {{limit}} characters. A quotation mark that is never closed can cause that.',
        long_cell: 'A cell in row {{row}} of {{name}} has more than {{limit}} characters.',
        too_many_names: 'The files name more than {{limit}} children. Choose one family’s export.',
        too_many_empty_rows: 'That is more than {{limit}} empty rows. Delete them, and try again.',
      },
    },
  },
  ko: {
    onboarding: { haveLog: '쓰던 계정으로 로그인' },
    email: { purposes: { newPhone: { title: '쓰던 계정으로 로그인' } } },
    import: {
      questions: { child: null, encoding: '글자가 깨지지 않은 것은 어느 쪽인가요?' },
      children: {
        whose: '파일의 ‘{{name}}’ 기록은 누구의 것인가요?',
        whoseUnnamed: '아이 이름이 없는 기록은 누구의 것인가요?',
        new: '새 아이로 추가',
        nobody: '가져오지 않기',
        done: '이 아이로 계속하기',
      },
      otherChild: '파일에 있는 {{name}}의 기록을 {{baby}}의 기록으로 가져와요. 같은 아이가 맞나요?',
      correct: '{{records}} 바로잡기',
      corrected: '전에 가져온 {{records}}를 바로잡아요.',
      moved:
        '{{records}}는 시각이나 종류만 다르게 이미 있을 수 있어요. 가져온 뒤 홈에서 확인할 수 있어요.',
      effect:
        '전에 가져온 기록은 다시 추가하지 않고, 직접 수정한 내용도 그대로 둬요. 시간대가 없는 시각은 이 휴대폰의 시간대로 읽어요. 30일 동안 설정에서 되돌릴 수 있어요.',
      refusals: {
        unknown_format:
          '{{name}} 파일은 이 앱에서 읽을 수 있는 형식이 아니에요. 내보낸 파일을 고쳤다면 원본을 선택해 주세요.',
        not_utf8: null,
        not_text:
          '{{name}} 파일은 텍스트 파일이 아니에요. 사진이나 앱의 백업 파일일 수 있어요. 내보낸 CSV, 텍스트, 압축 파일을 선택해 주세요.',
        long_row:
          '{{name}} 파일 {{row}}행이 {{limit}}자를 넘어요. 닫지 않은 따옴표 때문일 수도 있어요.',
        long_cell: '{{name}} 파일 {{row}}행에 {{limit}}자를 넘는 칸이 있어요.',
        too_many_names:
          '파일에 아이 이름이 {{limit}}개 넘게 있어요. 한 가족의 파일만 선택해 주세요.',
        too_many_empty_rows: '빈 행이 {{limit}}개를 넘어요. 빈 행을 지우고 다시 선택해 주세요.',
      },
    },
  },
  us: {},
};
