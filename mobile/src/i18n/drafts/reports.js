const en = {
  settings: {
    profile: 'Profile · born {{date}}',
    display: 'Display',
    theme: 'Theme',
    themes: { light: 'Light', dark: 'Dark', system: 'System' },
    export: 'Export CSV',
    exports: { entries: 'Export entries', measurements: 'Export measurements' },
    exportDetails: {
      entries: 'Feeds, diapers, sleep and notes',
      measurements: 'Height, weight and head',
    },
  },

  errors: {
    not_exported: 'The file could not be made. Check this phone’s storage, and try again.',
  },
};

const ko = {
  settings: {
    profile: '프로필 · {{date}}생',
    display: '화면',
    theme: '테마',
    themes: { light: '라이트', dark: '다크', system: '시스템 설정' },
    export: '데이터 내보내기 (CSV)',
    exports: { entries: '기록 내보내기', measurements: '성장 기록 내보내기' },
    exportDetails: { entries: '수유, 기저귀, 수면, 메모', measurements: '키, 몸무게, 머리둘레' },
  },

  errors: {
    not_exported: '파일을 만들지 못했어요. 휴대폰 저장 공간을 확인하고 다시 시도해 주세요.',
  },
};

export default { en, ko };
