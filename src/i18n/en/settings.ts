export const settings = {
  fullAccess: 'Full Access',
  backup: {
    title: 'Not in your phone’s backups',
    message:
      'Cloud and computer backups skip Sheaf. Keep your own originals, and use sync or device migration before changing phones. A phone-to-phone transfer may skip Sheaf too, so check the new phone before erasing this one.',
  },
  data: {
    title: 'Data on this phone',
    kinds: { image: 'Photos', pdf: 'PDFs', video: 'Videos', audio: 'Audio', other: 'Other' },
    kindSize: '{{kind}} {{size}}',
    failed: 'Couldn’t measure it. Tap to try again.',
  },
  categories: 'Categories',
  language: {
    title: 'Document language',
    explanation: 'Choose the writing that Sheaf looks for in photos and scans. Every choice also reads Latin letters.',
    limits:
      'Arabic, Cyrillic, Thai and other writing can’t be read from pictures. It’s still found in titles, notes and PDFs that contain text.',
    scripts: {
      latin: { name: 'Latin alphabet', detail: 'English, Spanish, French, German and more' },
      chinese: { name: 'Chinese', detail: 'Simplified and traditional' },
      japanese: { name: 'Japanese', detail: 'Kanji, hiragana and katakana' },
      korean: { name: 'Korean', detail: 'Hangul' },
      devanagari: { name: 'Devanagari', detail: 'Hindi, Marathi, Nepali and more' },
    },
    reindex: 'Index saved documents again',
    offer: {
      title: 'Index saved documents again?',
      message:
        'New documents are read in the language you chose. Sheaf can also read your saved photos and scans again, and search keeps working meanwhile.',
      confirm: 'Index again',
      cancel: 'Not now',
    },
    reindexStarted: 'Indexing your documents again',
  },
  version: 'Sheaf {{version}}',
  privacy: {
    title: 'Privacy',
    heading: 'What can leave this phone',
    introduction:
      'Your library is saved and searched on this phone. Sheaf needs no account and shows no ads. This is everything that can leave, and when. Any service that is contacted also sees your IP address.',
    topics: {
      sync: {
        title: 'Cloud sync',
        when: 'Only if you turn it on',
        sent: 'Your email address and your records go to Sheaf’s sync server: titles, notes, categories, reminders, and the original files with their names. The server can read them. They stay there until you delete them or choose Delete cloud data.',
        kept: 'Recognized text, drafts, the list of shared copies and Assistant chats aren’t synced.',
      },
      assistant: {
        title: 'Assistant',
        when: 'Only after you consent',
        sent: 'These go straight to the AI provider you chose, with your key: your messages and recent conversation, category names, your language and today’s date, text excerpts from attachments, and the titles, reminders and text excerpts of the records it finds. That provider’s fees and policies apply.',
        kept: 'The files themselves are never sent, and your key goes to no one else.',
      },
      sharing: {
        title: 'Sharing',
        when: 'Only when you share',
        sent: 'The app or person you choose gets the file. An original goes exactly as it is, with any location or camera details inside it.',
        kept: 'A watermarked copy has none of those details, and nothing of what you covered.',
      },
      purchases: {
        title: 'Purchases',
        when: 'When Sheaf opens, or you buy',
        sent: 'Sheaf asks your phone’s app store whether you have Full Access, and for prices, purchases and restores. The store handles the payment.',
        kept: 'The store gets nothing from your library, and family sharing shares only the purchase.',
      },
      recognition: {
        title: 'Text recognition',
        when: 'Automatically',
        sent: 'Sheaf reads text with Google’s ML Kit, which sends Google usage and performance metrics, details of this phone and app, and an installation identifier.',
        kept: 'Reading happens on this phone. Your pictures and their text aren’t sent.',
      },
      migration: {
        title: 'Changing phones',
        when: 'Only if you transfer your phone',
        sent: 'A phone-to-phone transfer may copy your library to the new phone.',
        kept: 'Cloud and computer backups skip your library.',
      },
    },
  },
};
