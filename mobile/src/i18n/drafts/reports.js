export default { en: {}, ko: {} };
