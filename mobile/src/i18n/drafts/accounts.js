export default {
  en: {
    merge: {
      undo: { section: null, row: null },
      children: {
        names: '{{others}} and {{last}}',
        which: 'Which child is {{baby}}, born {{born}}?',
        born: '{{baby}}, born {{born}}',
        another: 'Another child',
        choose: 'Choose one to add these records.',
        asAnother: 'Add as another child',
        added: '{{baby}} is added to the log as another child.',
      },
    },
    join: { sharedBy: 'Shared by {{name}}' },
    email: {
      earlierLog:
        'An earlier log of yours is on the server. Settings offers it once you start or join a log.',
    },
    setAside: { nameWithDays: '{{baby}}’s log of {{days}}' },
    signOut: {
      unsent: 'Not sent yet: {{records}}',
      unchecked:
        'This phone is no longer signed in, so it can’t check that the server still has what it sent. To be sure, export it, or first sign in as {{email}}.',
    },
    phones: {
      message: null,
      effect:
        'They get nothing new and can change nothing, until someone signs in as {{email}} on them.',
      kept: 'What is already on them stays there.',
      invite: 'An invite code that you made stops working too.',
    },
    privacy: { policy: 'Privacy policy', deleting: 'How deleting an account works' },
    sync: {
      notShared: 'Not backed up or shared',
      partial: {
        cutShort:
          'Sharing ended before all of the log had arrived, so this copy lacks some records.',
        exportTitle: 'This phone has only part of the log',
        export:
          'The file will lack the records that have not arrived. If they are still coming down, wait to export everything.',
      },
    },
  },
  ko: {
    import: { beforeBirth: '{{baby}}의 생년월일보다 이른 기록이 있어요. 같은 아이가 맞나요?' },
    merge: {
      otherBirthDate:
        '생년월일이 서로 달라요. 같은 아이가 맞나요? 합치면 ‘함께 쓸 기록’의 생년월일을 써요.',
      undo: { section: null, row: null },
      children: {
        names: '{{others}}, {{last}}',
        which: '{{born}}생 {{baby}}, 어느 아이인가요?',
        born: '{{born}}생 {{baby}}',
        another: '다른 아이',
        choose: '아이를 골라야 기록을 합칠 수 있어요.',
        asAnother: '새 아이로 추가',
        added: '{{baby}}의 기록은 새 아이로 따로 추가해요.',
      },
    },
    join: { sharedBy: '{{name, 의}} 초대' },
    email: {
      earlierLog: '예전 기록은 서버에 있어요. 기록을 시작하거나 참여하면 설정에서 합칠 수 있어요.',
    },
    setAside: {
      nameWithDays: '{{baby}}의 {{days}} 기록',
      messageOtherBaby:
        '{{born}}생 아이의 {{records}}예요. {{current}}의 생년월일과 달라요. 같은 아이일 때만 합쳐 주세요.',
    },
    signOut: {
      unsent: '아직 보내지 못한 {{records}}',
      unchecked:
        '로그인이 풀려서 이미 보낸 기록이 잘 보관돼 있는지 확인할 수 없어요. 먼저 내보내거나 {{email}} 계정으로 다시 로그인하면 안전해요.',
    },
    phones: {
      message: null,
      effect: '{{email}} 계정으로 다시 로그인하기 전에는 새 기록을 받거나 기록을 바꿀 수 없어요.',
      kept: '그 휴대폰에 이미 있는 기록은 그대로 남아요.',
      invite: '만들어 둔 초대 코드도 쓸 수 없게 돼요.',
    },
    privacy: { policy: '개인정보 처리방침', deleting: '계정 삭제 안내' },
    sync: {
      notShared: '백업이나 공유는 하지 않고 있어요',
      partial: {
        cutShort: '기록을 다 받기 전에 공유가 끝나서 빠진 기록이 있어요.',
        exportTitle: '이 휴대폰에는 기록이 일부만 있어요',
        export: '받지 못한 기록은 파일에서 빠져요. 아직 받는 중이라면 다 받은 뒤에 내보내 주세요.',
      },
    },
  },
  us: {},
};
