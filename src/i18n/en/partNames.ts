/** Filenames, without the extension, for parts that arrive without one. */
export const partNames = {
  photo: 'Photo {{time}}',
  video: 'Video {{time}}',
  text: 'Text',
};
