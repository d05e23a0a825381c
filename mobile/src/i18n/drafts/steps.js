const gone = { undoTitle: null, undoMessage: null, undone: null };

export default {
  en: {
    settings: { logging: 'Logging' },
    import: gone,
    merge: { undo: null },
    account: { notices: { corrected: 'Imported corrections.' } },
    review: {
      moved: {
        question:
          'The last import has one of these in place of the other. Was it corrected in the other app?',
        earlier: 'Imported before · {{day}}',
        later: 'Imported last · {{day}}',
        keepOnly: 'Keep only this one',
        kept: 'The other is in Recently deleted',
      },
    },
    steps: {
      title: 'Recent merges and imports',
      undo: { merged: 'Undo a merge', imported: 'Undo an import' },
      undoTitle: { merged: 'Undo the merge?', imported: 'Undo the import?' },
      undone: { merged: 'Merge undone', imported: 'Import undone' },
      nothingNew: 'Nothing was new',
      going: {
        one: '{{n}} record leaves this log, for everyone in it.',
        other: '{{n}} records leave this log, for everyone in it.',
      },
      reverted: {
        one: '{{n}} record goes back to what it said before.',
        other: '{{n}} records go back to what they said before.',
      },
      staying: {
        one: '{{n}} record stays. A parent has changed or relied on it since, or another merge or import brought it too.',
        other:
          '{{n}} records stay. A parent has changed or relied on them since, or another merge or import brought them too.',
      },
      afterwards: {
        merged: 'What leaves is set aside on this phone. You can add it again from Settings.',
        imported: 'You can import the files again.',
      },
      childrenAdded: 'New in this log: {{names}}.',
      nothingGoes: 'No record leaves this log now.',
      childrenGo:
        '{{names}} came with it. A child goes too, unless a record stays or the profile was edited.',
      stillInLog:
        'This deletes the set-aside copy of {{records}}. They were once added to a log. Hidden copies, with their notes, stay in that log, on the server and on each of its phones, until it is deleted.',
    },
  },
  ko: {
    settings: { logging: '기록 방법' },
    import: gone,
    merge: { undo: null },
    account: { notices: { corrected: '고친 내용을 가져왔어요.' } },
    review: {
      moved: {
        question: '나중에 가져온 파일에는 둘 중 하나만 있어요. 다른 앱에서 고친 기록인가요?',
        earlier: '먼저 가져온 기록 · {{day}}',
        later: '나중에 가져온 기록 · {{day}}',
        keepOnly: '이 기록만 남기기',
        kept: '다른 기록은 최근 삭제한 기록에 있어요',
      },
    },
    steps: {
      title: '최근에 합치거나 가져온 기록',
      undo: { merged: '합치기 되돌리기', imported: '가져오기 되돌리기' },
      undoTitle: { merged: '합치기를 되돌릴까요?', imported: '가져오기를 되돌릴까요?' },
      undone: { merged: '합치기를 되돌렸어요', imported: '가져오기를 되돌렸어요' },
      nothingNew: '새 기록 없음',
      going: {
        one: '기록 {{n}}개가 빠져요. 함께 쓰는 사람에게도 보이지 않아요.',
        other: '기록 {{n}}개가 빠져요. 함께 쓰는 사람에게도 보이지 않아요.',
      },
      reverted: {
        one: '기록 {{n}}개는 이전 내용으로 돌아가요.',
        other: '기록 {{n}}개는 이전 내용으로 돌아가요.',
      },
      staying: {
        one: '기록 {{n}}개는 남아요. 그 뒤에 수정했거나, 중복 확인에서 남겼거나, 다른 합치기나 가져오기에도 들어 있는 기록이에요.',
        other:
          '기록 {{n}}개는 남아요. 그 뒤에 수정했거나, 중복 확인에서 남겼거나, 다른 합치기나 가져오기에도 들어 있는 기록이에요.',
      },
      afterwards: {
        merged: '빠진 내용은 이 휴대폰에 따로 보관돼요. 설정에서 다시 합칠 수 있어요.',
        imported: '파일은 다시 가져올 수 있어요.',
      },
      childrenGo:
        '함께 추가한 아이({{names}})도 빠져요. 남는 기록이 있거나 프로필을 고쳤다면 그대로 남아요.',
      childrenAdded: '새로 추가된 아이: {{names}}.',
      nothingGoes: '지금 빠지는 기록은 없어요.',
      stillInLog:
        '따로 보관한 {{records}}를 삭제해요. 한 번 합쳤던 기록이라, 함께 쓰는 기록을 삭제할 때까지는 서버와 함께 쓰는 휴대폰에 메모까지 보이지 않게 남아 있어요.',
    },
  },
  us: {},
};
