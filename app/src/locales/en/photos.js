export default {
  photos: {
    name: 'Photo',
    count_one: '{{count}} photo',
    count_other: '{{count}} photos',
    counter: '{{length}} of {{max}} photos',
    numbered: 'Photo {{number}} of {{total}}',
    sources: { library: 'Library', camera: 'Camera' },
    remove: 'Remove photo {{number}}',
    moveEarlier: 'Move photo {{number}} earlier',
    moveLater: 'Move photo {{number}} later',
    previous: 'Previous photo',
    next: 'Next photo',
    share: 'Save or share',
    preparing: 'Preparing photos',
    sending: 'Sending the photo',
    failed: 'Not sent',
    onItsWay: 'On its way',
    notLoaded: 'Not loaded',
    trouble: {
      denied:
        'Hibinoki is not allowed to use the camera. Allow it in Settings, or choose a photo from your library.',
      tooMany: 'There is room for {{max}} photos, so the rest were left out.',
      unreadable: 'A photo could not be read, and was left out. Please choose another.',
      failed: 'The photo could not be added. Check that your phone has free space, then try again.',
    },
  },
  errors: {
    unsupportedType: 'This file could not be read as a photo. Please add the photo again.',
  },
  faults: { wrongPhoto: 'One of these photos cannot be used here. Please remove it.' },
};
