export default {
  en: { settings: { logging: 'Logging' } },
  ko: { settings: { logging: '기록 방법' } },
  us: {},
};
