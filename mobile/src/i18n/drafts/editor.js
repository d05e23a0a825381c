export default {
  en: {
    entry: {
      fields: {
        food: 'Food',
        left_ml: 'Left',
        right_ml: 'Right',
        top_up_milk: 'Milk in the top-up',
      },
      lastSide: '{{side}} was the last side.',
      sideUnknown: 'Nursing, side not known.',
      otherDay: 'Make it {{when}}',
      recordedByYou: 'Recorded by you',
      recentFoods: 'Eaten lately',
      addToDay: 'Day: {{day}}. You set its time next.',
      addAnother: 'Done and add another',
      more: 'More',
      saved: 'Saved: {{what}} · {{when}}',
      discard: 'Discard',
      discardTitle: 'Discard this entry?',
      secondTitle: 'Add {{name}} as a second entry?',
      secondMessage:
        'This entry is “{{what}}”. A second entry leaves it as it is. Changing it clears what does not fit.',
      addSecond: 'Add a second entry',
      replace: 'Change this entry',
      changedMeanwhile: 'From another phone: {{values}}. Done keeps yours.',
      useTheirs: 'Use theirs',
      becameAnother: 'Another phone has made this entry “{{what}}”. Yours will be a second entry.',
      goneMeanwhile: 'This entry is no longer in the log. Done adds it as a new one.',
    },
    errors: {
      sides_differ: 'Left and right do not add up to the amount.',
      sides_too_much: 'Left and right together are too much for one pumping.',
    },
  },
  ko: {
    entry: {
      fields: { food: '음식', left_ml: '왼쪽', right_ml: '오른쪽', top_up_milk: '보충 내용물' },
      lastSide: '마지막으로 먹인 쪽: {{side}}',
      sideUnknown: '어느 쪽인지 모르는 모유 수유예요.',
      otherDay: '바꾸기: {{when}}',
      recordedByYou: '내가 기록했어요',
      recentFoods: '최근에 먹은 음식',
      addToDay: '날짜: {{day}}. 시각은 다음 화면에서 정해요.',
      addAnother: '완료하고 이어서 추가',
      more: '더 보기',
      saved: '저장했어요: {{what}} · {{when}}',
      discard: '작성 취소',
      discardTitle: '작성을 취소할까요?',
      secondTitle: '{{name}} 기록을 따로 추가할까요?',
      secondMessage:
        '따로 추가하면 지금의 ‘{{what}}’ 기록은 그대로 남아요. 바꾸면 맞지 않는 내용은 지워져요.',
      addSecond: '따로 추가',
      replace: '이 기록 바꾸기',
      changedMeanwhile:
        '다른 휴대폰에서 입력했어요: {{values}}. 완료하면 내가 입력한 내용으로 저장돼요.',
      useTheirs: '그 내용 쓰기',
      becameAnother:
        '다른 휴대폰에서 ‘{{what}}’ 기록으로 바꿨어요. 내가 입력한 내용은 따로 저장돼요.',
      goneMeanwhile: '더 이상 없는 기록이에요. 완료하면 새 기록으로 추가돼요.',
    },
    errors: {
      sides_differ: '왼쪽과 오른쪽을 더한 양이 유축량과 달라요.',
      sides_too_much: '왼쪽과 오른쪽을 더한 양이 너무 많아요.',
    },
  },
  us: {},
};
