export const library = {
  usage: '{{activeCount}} of {{activeLimit}}',
  usageLabel: '{{activeCount}} of {{activeLimit}} free records in use',
  recordCount_one: '{{count, number}} record',
  recordCount_other: '{{count, number}} records',
  all: 'All',
  editCategories: 'Edit categories',
  addRecord: 'Add a record',
  conflictCopy: 'Conflict copy',
  noParts: 'No parts',
  indexStatus: { done: 'Done', pending: 'Pending', failed: 'Failed' },
  loadFailed: 'Couldn’t load your records',
  empty: {
    title: 'No records yet',
    message: 'Add an ID, a contract or a receipt.\nLater, find it by the words on the page.',
    footnote: 'Saved on this phone. No account needed.',
  },
  emptyFilter: {
    all: { title: 'Everything is archived', message: 'Your records are under Archived, and search still finds them.' },
    archived: { title: 'Nothing archived', message: 'Archive a record to put it away.\nSearch still finds it.' },
    category: { title: 'Nothing in this category', message: 'Choose it when you add or edit a record.' },
  },
  keptDraft: { new: 'Finish your draft', edit: 'Finish your changes', untitled: 'Untitled record' },
};
