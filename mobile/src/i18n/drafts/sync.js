export default {
  en: {
    sync: {
      title: 'Sync',
      offline: 'offline — saved on this phone',
      progress: 'Getting the log… {{percent}}%',
      titles: {
        checking: 'Sync',
        signedOut: 'Sign in to sync',
        heldUp: 'Sync is held up',
        phoneOnly: 'Saved on this phone only',
        offline: 'Offline',
        receiving: 'Getting the log',
        toFix: 'Some records need fixing',
        sending: 'Sending records',
        saved: 'Everything is saved',
      },
      advice: {
        checking: 'Checking what is on this phone.',
        signedOut: 'Keep logging. What you add is saved here, and sent once you sign in.',
        phoneOnly: 'Logging needs no network. Share the log to keep a copy on the server too.',
        offline: 'Keep logging. What you add is saved here, and sent when the server is in reach.',
        receiving: 'You can keep logging while the rest arrives.',
        toFix: 'The server did not take the records below. Open each one to correct or delete it.',
        sending: 'They are saved on this phone, and on their way.',
        saved: 'Every record is on this phone and on the server.',
      },
      notShared: 'Not on the server yet',
      received: '{{received}} of {{total}}',
      wait: '{{records}} to send',
      neverSynced: 'Not synced yet',
      syncedJustNow: 'Last synced just now',
      syncedAgo: 'Last synced {{ago}}',
      waiting: 'Waiting to send',
      none: 'None',
      lastSynced: 'Last synced',
      never: 'Not yet',
      now: 'Sync now',
      done: 'Synced',
      failed: 'Could not sync. Your records are safe on this phone.',
      signIn: 'Sign in',
      share: 'Share the log',
      toFix: 'To fix',
      toFixNotice: '{{records}} could not be shared. Everything else still syncs.',
      fix: 'Fix',
      heldUpNotice: 'Sync is held up. What you log is saved on this phone.',
      details: 'Details',
      updateReady: 'A new version of Baby Log is ready.',
      update: 'Update',
      clockFast:
        'This phone’s clock is {{duration}} fast, so new entries get the wrong time. Set the time to automatic in the phone’s settings.',
      clockSlow:
        'This phone’s clock is {{duration}} slow, so new entries get the wrong time. Set the time to automatic in the phone’s settings.',
    },
    stopped: {
      otherTab: {
        title: 'Open in another tab',
        message: 'The log is open in one tab at a time. Close the other, and this one takes over.',
      },
      insecure: {
        title: 'This address can’t store the log',
        message:
          'A browser keeps a log only for an address that starts with https://, or for localhost. Ask whoever runs this server for its https:// address.',
      },
      newer: {
        title: 'Update Baby Log',
        message:
          'A newer version of the app saved this log, and this version can’t read it. Nothing was changed. Update the app to carry on.',
      },
      unreadable: {
        title: 'The log would not open',
        message:
          'Nothing was deleted. Check that there is free storage and that this is not a private window, then try again. Don’t remove the app or clear its data: that would erase the log.',
      },
      crashed: {
        title: 'This screen ran into a problem',
        message: 'Everything you logged is saved.',
      },
      home: 'Back to the log',
      cause: 'For whoever helps you: {{cause}}',
    },
    errors: {
      sync_failed: 'Something went wrong while syncing. The app keeps trying, and loses nothing.',
    },
  },
  ko: {
    sync: {
      title: '동기화',
      offline: '오프라인 — 이 휴대폰에 저장했어요',
      progress: '기록을 받는 중… {{percent}}%',
      titles: {
        checking: '동기화',
        signedOut: '로그인하면 동기화돼요',
        heldUp: '동기화가 멈춰 있어요',
        phoneOnly: '이 휴대폰에만 저장했어요',
        offline: '오프라인',
        receiving: '기록을 받고 있어요',
        toFix: '수정할 기록이 있어요',
        sending: '기록을 보내고 있어요',
        saved: '모두 저장했어요',
      },
      advice: {
        checking: '이 휴대폰의 기록을 확인하고 있어요.',
        signedOut: '계속 기록해도 돼요. 이 휴대폰에 저장해 두었다가 로그인하면 보낼게요.',
        phoneOnly: '인터넷 없이도 기록할 수 있어요. 기록을 공유하면 서버에도 보관돼요.',
        offline: '계속 기록해도 돼요. 이 휴대폰에 저장해 두었다가 서버에 연결되면 보낼게요.',
        receiving: '받는 동안에도 기록할 수 있어요.',
        toFix: '아래 기록은 서버에 저장하지 못했어요. 눌러서 수정하거나 삭제해 주세요.',
        sending: '이 휴대폰에 저장했고, 지금 서버로 보내고 있어요.',
        saved: '모든 기록이 이 휴대폰과 서버에 있어요.',
      },
      notShared: '아직 서버에는 없어요',
      received: '{{total}}개 중 {{received}}개',
      wait: '보낼 {{records}}',
      neverSynced: '아직 동기화하지 않았어요',
      syncedJustNow: '방금 동기화했어요',
      syncedAgo: '{{ago}}에 동기화했어요',
      waiting: '전송 대기',
      none: '없음',
      lastSynced: '마지막 동기화',
      never: '없음',
      now: '지금 동기화',
      done: '동기화했어요',
      failed: '동기화하지 못했어요. 기록은 이 휴대폰에 그대로 있어요.',
      signIn: '로그인',
      share: '기록 공유',
      toFix: '수정할 기록',
      toFixNotice: '{{records}}를 공유하지 못했어요. 나머지는 계속 동기화돼요.',
      fix: '수정',
      heldUpNotice: '동기화가 멈춰 있어요. 기록은 이 휴대폰에 저장돼요.',
      details: '자세히',
      updateReady: '새 버전이 준비됐어요.',
      update: '업데이트',
      clockFast:
        '휴대폰 시계가 {{duration}} 빨라서 기록 시각이 어긋나요. 휴대폰 설정에서 시간을 자동으로 맞춰 주세요.',
      clockSlow:
        '휴대폰 시계가 {{duration}} 느려서 기록 시각이 어긋나요. 휴대폰 설정에서 시간을 자동으로 맞춰 주세요.',
    },
    stopped: {
      otherTab: {
        title: '다른 탭에 열려 있어요',
        message: '기록은 한 탭에서만 열 수 있어요. 다른 탭을 닫으면 여기서 바로 열려요.',
      },
      insecure: {
        title: '이 주소에서는 저장할 수 없어요',
        message:
          '브라우저는 https:// 주소나 localhost에서만 기록을 저장해요. 서버 운영자에게 https:// 주소를 문의해 주세요.',
      },
      newer: {
        title: '앱을 업데이트해 주세요',
        message:
          '더 새로운 버전에서 저장한 기록이라 지금 버전으로는 열 수 없어요. 기록은 그대로 있으니 업데이트한 뒤 다시 열어 주세요.',
      },
      unreadable: {
        title: '기록을 열지 못했어요',
        message:
          '삭제된 기록은 없어요. 저장 공간이 남아 있는지, 시크릿 창은 아닌지 확인하고 다시 시도해 주세요. 앱이나 앱 데이터를 지우면 기록도 사라지니 지우지 마세요.',
      },
      crashed: {
        title: '화면에 문제가 생겼어요',
        message: '지금까지 남긴 기록은 모두 저장돼 있어요.',
      },
      home: '기록으로 돌아가기',
      cause: '오류 내용: {{cause}}',
    },
    errors: {
      sync_failed: '동기화 중에 문제가 생겼어요. 기록은 그대로 있고, 계속 다시 시도할게요.',
    },
  },
};
