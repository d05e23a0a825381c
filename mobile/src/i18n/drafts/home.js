export default { en: {}, ko: {}, us: {} };
