import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAuthentication } from '../context/AuthenticationContext';
import { findRecord } from '../data/guideRecords';
import { resources } from '../data/resources';
import { encodeBase64 } from '../utils/base64';

/** Returns an Image `source`, or undefined while there is no photo to show. */
export function useChildPhotoSource(child) {
  const { api, photoFiles } = useAuthentication().account;
  const { photoUrl, pendingPhotoFileName } = child ?? {};

  // Fetched here and not by Image, whose disk cache is not encrypted and outlives a sign-out.
  const { data: dataUri } = useQuery({
    queryKey: ['childPhoto', photoUrl],
    async queryFn() {
      const response = await api.get(photoUrl, { responseType: 'arraybuffer' });
      return `data:image/jpeg;base64,${encodeBase64(new Uint8Array(response.data))}`;
    },
    enabled: Boolean(photoUrl) && !pendingPhotoFileName,
    // A new photo has a new URL.
    staleTime: 'static',
    meta: { isHistory: true, isSilent: true },
  });

  return useMemo(() => {
    const uri = pendingPhotoFileName ? photoFiles.getUri(pendingPhotoFileName) : dataUri;
    return uri ? { uri } : undefined;
  }, [photoFiles, pendingPhotoFileName, dataUri]);
}

export function useChildPhotoActions() {
  const { outbox } = useAuthentication().account;
  return useMemo(() => {
    const getChild = (id) => findRecord(outbox.getState().guide, resources.children, id) ?? { id };
    return {
      setPhoto: (childId, uri) => outbox.setPhoto(resources.children, getChild(childId), uri),
      removePhoto: (childId) => outbox.removePhoto(resources.children, getChild(childId)),
    };
  }, [outbox]);
}
