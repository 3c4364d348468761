import * as ImagePicker from 'expo-image-picker';

const OPTIONS = { mediaTypes: ['images'], quality: 1 };
const PICKING_FOR = 'pickingFor';

const SOURCES = {
  // The system's own picker hands over only what was chosen, and so needs no permission.
  library: (limit) =>
    ImagePicker.launchImageLibraryAsync({
      ...OPTIONS,
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    }),

  async camera() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? ImagePicker.launchCameraAsync(OPTIONS) : { isDenied: true };
  },
};

/** Resolves to `{ assets }`, which are null after a cancel, or to `{ isDenied }`. */
export async function pickPhotos(folder, { source, limit, form }) {
  await folder.set(PICKING_FOR, form);
  return SOURCES[source](limit);
}

/** Android may end the app while its camera is open. The photo returns to the form that asked. */
export async function recoverPhotos(folder, form) {
  const isOurs = (await folder.get(PICKING_FOR)) === form;
  return isOurs && (await ImagePicker.getPendingResultAsync())?.assets;
}
