export const overview = {
  hideAmounts: 'Hide amounts',
  save: 'Save image',
  share: 'Share image',
  saved: 'Image saved',
  failed: 'The image could not be made. Try again.',
  refused: {
    title: 'Allow saving photos',
    message: 'The Overview image goes to your photo library, which needs your permission.',
    open: 'Open Settings',
  },
  duty: '{{inRoom}} in room · {{waiting}} waiting',
  minutes: '{{count}}m',
};
