// Only what a phone in the United States words differently from en.js.
export default {
  patterns: {
    locale: 'en-US',
    date: 'MMM d, yyyy',
    day: 'EEE, MMM d',
    dayWithYear: 'EEE, MMM d, yyyy',
    monthAndDay: 'MMM d',
  },

  members: { mum: 'Mom', colours: { slate: 'Gray' } },

  profile: { colour: 'Your color' },

  account: {
    notices: { colour_taken: 'Your partner chose the same color first, so yours has not changed.' },
  },

  errors: {
    unauthorized: 'The server did not recognize this phone. Try again.',
    colour_taken: 'Your partner has this color. Choose another.',
    self_only: 'You can change only your own name and color.',
  },
};
