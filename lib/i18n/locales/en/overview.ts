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
  rooms: '{{occupied}} of {{all}} rooms',
  duty: '{{inRoom}} in room · {{waiting}} waiting · {{off}} off',
  status: { empty: 'Empty', occupied: 'Occupied', cleaning: 'Cleaning' },
  minutes: '{{count}}m',
  noRooms: 'No rooms yet',
};
