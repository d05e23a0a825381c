export default {
  en: {
    entry: {
      fields: {
        food: 'Food',
        left_ml: 'Left',
        right_ml: 'Right',
        top_up_milk: 'Milk in the top-up',
      },
    },
  },
  ko: {
    entry: {
      fields: { food: '음식', left_ml: '왼쪽', right_ml: '오른쪽', top_up_milk: '보충 내용물' },
    },
  },
  us: {},
};
