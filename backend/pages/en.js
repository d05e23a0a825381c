// The public pages in English. They must stay true to docs/privacy.md, and say the same as ko.js.
export default {
  appName: 'Baby Log',
  languageName: 'English',
  operator: {
    heading: 'Who runs this server',
    named: (name) => `${name} runs this server, and is responsible for what it stores.`,
    unnamed: 'Whoever runs this server has not given a name. Ask the person who gave you the app.',
    contact: 'For a question, a copy of your data or its deletion, write to',
  },

  privacy: {
    title: 'Privacy policy',
    intro:
      'Nothing leaves your phone until you ask for an email code or enter an invite code. After that the app talks only to this server. It has no analytics, push service or ad network.',
    sections: {
      'On your phone': [
        'Each child’s name, birth date, due date and sex, the entries and measurements, any log that was set aside, the parents’ names and your email. They stay until you sign out or delete your account.',
        'What a record said before it was changed, notes included, and what is needed to undo a merge or an import. These are never sent. They can be used for 30 days, and are erased at a later edit, merge or import.',
        'The app adds no encryption to the phone’s own. The phone’s backups hold the log and the settings, if you have them on, and never your sign-in.',
        'A file that you import is read on the phone. The caregivers’ names in it become part of its records.',
        'On Android, while a widget is on the home screen, other apps on the phone can read its picture: the times of the last feed, diaper and sync, and with several children a first name.',
      ],
      'On this server': [
        'Your whole log, so that your phones and your partner’s can share it. It is not encrypted, so whoever runs the server can read its notes and names. A deleted entry stays, marked as deleted, and so does one from a merge or an import that was undone, until the log’s owner deletes their account.',
        'Your display name and colour, and your email if you link one, until you delete your account. The email is used only to send you sign-in codes, so the operator’s mail server sees it too.',
        'Only hashes of your sign-ins, email codes and network address. Those of an address are kept for a day at most, to limit guessing.',
        'When a phone was signed out from another or a partner went, under random ids, so that a backup cannot let them back in. This is kept for good, and both parents’ phones keep the latest 20.',
      ],
      'On your partner’s phone': [
        'The whole log and your display name, but not your email. They keep that copy after either of you leaves, is removed or deletes an account.',
        'If you change or clear a note that has reached their phone, they can still read what it said for 30 days.',
        'If they put that copy on the server, your display name goes with it, until you delete your account.',
      ],
      'What you can do': [
        'In Settings you can export every record as CSV, sign your other phones out, and delete your account.',
      ],
    },
  },

  'delete-account': {
    title: 'Deleting your account',
    intro: 'You can delete your Baby Log account yourself, at any time. It cannot be undone.',
    sections: {
      'In the app': [
        'Open Settings, and choose Delete account. The app says what will be erased, and offers an export first.',
        'If the phone is lost, sign in with your email on any other, and do the same.',
      ],
      'What is erased at once': [
        'Your email and display name from the server, and every record from the phone that you delete on.',
        'If you own the log, all of it from the server: the children’s details, the entries and the measurements.',
      ],
      'What stays': [
        'If you joined someone else’s log, your entries stay in it, without your name. So do the caregivers’ names in a file that was imported.',
        'Your partner’s phone and your other phones keep their copies.',
        'The server keeps random ids and hashes of past sign-ins, so that those phones can be told, and kept out.',
        'The operator’s backups hold your data for as long as the operator keeps them.',
      ],
    },
    inBrowser: 'Without the app: sign in from this browser, and delete it in Settings',
  },
};
