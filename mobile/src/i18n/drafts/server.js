export default {
  en: {
    sync: {
      stops: {
        server_outdated:
          'The server needs an update. Until then, what you log stays on this phone.',
        bulk_waits: 'A large upload goes on within the hour. What you log now is sent at once.',
        bulk_full: 'The server has no room for a large upload. What you log now is sent at once.',
      },
    },
    errors: {
      server_outdated:
        'The server is too old for this app. Ask whoever runs it to update it. You can keep logging on this phone.',
      bulk_waits:
        'The server takes only so many records an hour, so the rest of a large upload follows by itself. What you log now is sent at once.',
      bulk_full:
        'This log is nearly full on the server, so the rest of a large upload stays on this phone. Ask whoever runs the server to raise the log’s limit. What you log now is sent at once.',
      log_full:
        'This log is full on the server. Ask whoever runs the server to raise the log’s limit. Until then, new entries are saved on this phone only.',
      too_many_children: 'This log has as many children as the server can hold.',
    },
  },
  ko: {
    sync: {
      stops: {
        server_outdated: '서버 업데이트가 필요해요. 그때까지 기록은 이 휴대폰에만 저장돼요.',
        bulk_waits:
          '기록이 많아서 나머지는 1시간 안에 이어서 보낼게요. 지금 남기는 기록은 바로 보내요.',
        bulk_full:
          '서버에 공간이 부족해서 한꺼번에 추가한 기록은 다 보내지 못했어요. 지금 남기는 기록은 바로 보내요.',
      },
    },
    errors: {
      server_outdated:
        '서버가 너무 오래된 버전이에요. 서버 운영자에게 업데이트를 요청해 주세요. 이 휴대폰에는 계속 기록할 수 있어요.',
      bulk_waits:
        '서버가 1시간에 받을 수 있는 양을 넘어서, 남은 기록은 나중에 자동으로 보낼게요. 지금 남기는 기록은 바로 보내요.',
      bulk_full:
        '서버의 저장 공간이 거의 차서 한꺼번에 추가한 기록 중 일부는 이 휴대폰에만 있어요. 서버 운영자에게 용량을 늘려 달라고 요청해 주세요. 지금 남기는 기록은 바로 보내요.',
      log_full:
        '서버의 저장 공간이 가득 찼어요. 서버 운영자에게 용량을 늘려 달라고 요청해 주세요. 그때까지 새 기록은 이 휴대폰에만 저장돼요.',
      too_many_children: '서버에 아이를 더 추가할 수 없어요.',
    },
  },
  us: {},
};
