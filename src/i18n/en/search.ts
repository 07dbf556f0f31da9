export const search = {
  placeholder: 'Search inside your documents',
  clearQuery: 'Clear search',
  recent: 'Recent',
  clearRecent: 'Clear',
  idleTitle: 'Find it by any word',
  idleMessage: 'Search titles, notes, filenames and the text in your photos and PDFs.',
  idleFootnote: 'Search runs on this phone, even offline.',
  resultCount_one: '{{count}} result',
  resultCount_other: '{{count}} results',
  partialResultCount: '{{count}}+ results',
  noExactResults: 'No exact matches',
  closeMatches: 'Close matches',
  closeMatchesDetail: 'Similar spelling',
  processing_one: '{{count}} part still processing',
  processing_other: '{{count}} parts still processing',
  processingMessage: 'Results update as soon as they are ready.',
  emptyTitle: 'Nothing found',
  emptyMessage: 'No record mentions “{{query}}”.\nTry a shorter or different word.',
  errorTitle: 'Couldn’t search',
  nextPageErrorTitle: 'Couldn’t load more results',
  fields: {
    title: 'Title',
    note: 'Note',
    filename: 'Filename',
    pdf: 'Text in PDF · Page {{page}}',
    image: 'Text in photo · Part {{partNumber}}',
    text: 'Text · Part {{partNumber}}',
  },
};

export const searchErrors = {
  queryTooLong: 'A search can have up to {{maxLength}} characters. Try a few distinctive words.',
};
