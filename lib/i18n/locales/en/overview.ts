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
  inRoom: '{{count}} in room',
  waiting: '{{count}} waiting',
  minutes: '{{count}}m',
};
