export const startup = {
  recovery: {
    title: 'Couldn’t open your library',
    message: 'Nothing has been deleted. Make sure your phone has free space, then try again.',
    warning: 'Keep Sheaf installed',
    warningDetail: 'Removing the app or clearing its data deletes the documents on this phone.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Your records and drafts are safe.',
  },
  notFound: {
    title: 'Nothing here',
    message: 'This link doesn’t lead to anything in Sheaf.',
  },
};
