const en = {
  reports: {
    period: 'Period',
    periods: { day: 'Day', week: '7 days' },
    steps: { earlier: 'Earlier', later: 'Later' },
    range: '{{from}} – {{to}}',
    figures: {
      sleepMs: 'Total sleep',
      longestSleepMs: 'Longest unbroken sleep',
      nightFeeds: 'Night feeds',
      volumeMl: 'Feed volume',
    },
    times: '{{n}}',
    average: 'Daily average over {{days}}',
    nightHours: 'Between 10 pm and 7 am',
    withoutAmount: '{{feeds}} had no amount',
    bar: '{{day}}: {{value}}',
    beforeFirstEntry: 'before the first entry',
    emptyTitle: 'Nothing to report yet',
    emptyMessage: 'Log a feed or a sleep on Home, and its totals appear here.',
  },

  growth: {
    add: 'Add measurement',
    editTitle: 'Measurement',
    measurements: 'Measurements',
    measures: { weight: 'Weight', height: 'Height', head: 'Head circumference' },
    values: { weight: '{{value}}', height: 'Height {{value}}', head: 'Head {{value}}' },
    fieldLabel: '{{measure}} ({{unit}})',
    date: 'Date',
    formHint: 'Fill in what you measured. One is enough.',
    reading: '{{value}} on {{date}}',
    notMeasured: 'Not measured yet',
    pastTables: 'WHO’s curves end at 5 years, so there is no percentile.',
    beforeBirth: 'This is before the birth date, so there is no percentile.',
    noTables:
      'This copy of the app was built without WHO’s tables, so it shows no curves or percentiles.',
    chart: '{{measure}} by age, a chart of {{measurements}}',
    ageAxis: 'Age in months',
    curve: 'P{{percentile}}',
    credit: 'Curves: WHO Child Growth Standards\n© World Health Organization',
    emptyTitle: 'No measurements yet',
    emptyMessage: 'Add a weight, height or head size to see it on WHO’s growth curves.',
    deleteTitle: 'Delete this measurement?',
    deleteMessage: 'It goes from the charts, for everyone who shares this log.',
  },

  ads: { placeholder: 'Ad' },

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
    date_before_birth: 'This date is before the baby’s birth.',
    value_required: 'Enter a weight, a height or a head size.',
    not_exported: 'The file could not be made. Check this phone’s storage, and try again.',
  },
};

const ko = {
  reports: {
    period: '기간',
    periods: { day: '하루', week: '7일' },
    steps: { earlier: '이전', later: '다음' },
    range: '{{from}} ~ {{to}}',
    figures: {
      sleepMs: '총 수면 시간',
      longestSleepMs: '최장 연속 수면',
      nightFeeds: '밤중 수유',
      volumeMl: '수유량',
    },
    times: '{{n}}회',
    average: '하루 평균 ({{days}} 기준)',
    nightHours: '밤 10시 ~ 아침 7시',
    withoutAmount: '양을 적지 않은 {{feeds}}',
    bar: '{{day}}: {{value}}',
    beforeFirstEntry: '기록 시작 전',
    emptyTitle: '아직 통계가 없어요',
    emptyMessage: '홈에서 수유나 수면을 기록하면 여기에 모아서 보여 드려요.',
  },

  growth: {
    add: '성장 기록 추가',
    editTitle: '성장 기록 수정',
    measurements: '성장 기록',
    measures: { weight: '몸무게', height: '키', head: '머리둘레' },
    values: { weight: '{{value}}', height: '키 {{value}}', head: '머리둘레 {{value}}' },
    fieldLabel: '{{measure}} ({{unit}})',
    date: '측정일',
    formHint: '잰 것만 입력하세요. 하나만 있어도 돼요.',
    reading: '{{value}} · {{date}}',
    notMeasured: '아직 기록이 없어요',
    pastTables: 'WHO 성장 곡선은 만 5세까지라서 백분위가 없어요.',
    beforeBirth: '생년월일보다 앞선 기록이라 백분위가 없어요.',
    noTables: '이 앱에는 WHO 성장 기준표가 빠져 있어서 곡선과 백분위를 볼 수 없어요.',
    chart: '개월 수에 따른 {{measure}} 그래프, {{measurements}}',
    ageAxis: '개월 수',
    curve: 'P{{percentile}}',
    credit: '곡선 출처: WHO 아동 성장 표준 © 세계보건기구',
    emptyTitle: '아직 성장 기록이 없어요',
    emptyMessage: '몸무게, 키, 머리둘레를 입력하면 WHO 성장 곡선 위에 보여 드려요.',
    deleteTitle: '이 성장 기록을 삭제할까요?',
    deleteMessage: '함께 쓰는 모든 휴대폰의 그래프에서 사라져요.',
  },

  ads: { placeholder: '광고' },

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
    date_before_birth: '아기가 태어나기 전 날짜예요.',
    value_required: '몸무게, 키, 머리둘레 중 하나는 입력해 주세요.',
    not_exported: '파일을 만들지 못했어요. 휴대폰 저장 공간을 확인하고 다시 시도해 주세요.',
  },
};

export default { en, ko };
