import { useRoute } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { encodePhoto } from '../services/photos/encodePhoto.js';
import { pickPhotos, recoverPhotos } from '../services/photos/pickPhotos.js';
import { useAccount } from './useAccount.js';
import { useFamily } from './useFamily.js';
import { useDevice } from './useServices.js';

const mutationKey = ['preparePhotos'];

/** While this holds, saving or leaving a form would lose photos that are not in it yet. */
export const useIsPreparingPhotos = () => useIsMutating({ mutationKey }) > 0;

/**
 * `pick('camera' | 'library')` adds up to `room` photos to the field `name`, calling `onAdd(key)`
 * as each becomes safe on the phone. `trouble` is the code of whatever went wrong with the last pick.
 */
export function usePhotoPicker({ name, purpose, room, onAdd }) {
  const { folder, photos } = useAccount();
  const { files, newId } = useDevice();
  const familyId = useFamily().family.id;
  const [trouble, setTrouble] = useState(null);
  const route = useRoute();
  const form = [familyId, route.name, route.params?.id, name].join('/');

  const { mutate: prepare, isPending } = useMutation({
    mutationKey,
    async mutationFn(assets) {
      if (assets.length > room) setTrouble('tooMany');
      // One at a time: a decoded photo takes some 50 MB.
      for (const asset of assets.slice(0, room)) {
        const uri = await encodePhoto(asset, files).catch(() => setTrouble('unreadable'));
        if (!uri) continue;
        const key = newId();
        await photos.hold({ key, familyId, purpose }, uri);
        onAdd(key);
      }
    },
    onError: () => setTrouble('failed'),
  });

  useEffect(() => {
    recoverPhotos(folder, form).then(
      (assets) => assets && prepare(assets),
      () => setTrouble('failed'),
    );
  }, [folder, form, prepare]);

  async function pick(source) {
    try {
      const { assets, isDenied } = await pickPhotos(folder, { source, limit: room, form });
      setTrouble(isDenied ? 'denied' : null);
      if (assets) prepare(assets);
    } catch {
      setTrouble('failed');
    }
  }

  return { pick, isPreparing: isPending, trouble };
}
