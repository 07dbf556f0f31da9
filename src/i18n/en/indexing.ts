export const indexingErrors = {
  recognitionFailed: 'Couldn’t read the text. The file itself is safe.',
  recognitionInterrupted: 'Sheaf closed several times while reading this file, so it stopped. The file itself is safe.',
  somePagesUnreadable: 'Couldn’t read the text on some pages. You can search the others.',
  partFileMissing: 'The file is missing from this phone.',
  textTooLong: 'Only the first 1 MB of this text can be searched and shown. The whole file is saved.',
  textEncodingUnsupported:
    'Some characters can’t be read, because this file isn’t saved as UTF-8. Save it as UTF-8 and add it again.',
};
