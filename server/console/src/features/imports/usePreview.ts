import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useId} from 'react';
import {httpClient} from '@/api';
import {buildUploadRequest, type Upload} from './upload';

/** Each request sends the whole file, so it is repeated only when the options change. */
export function usePreview(upload: Upload) {
  const fileId = useId();
  return useQuery({
    queryKey: ['importPreview', fileId, upload.options],
    async queryFn({signal}) {
      const request = {...buildUploadRequest(upload), signal};
      return (await httpClient.POST(`/${upload.kind.collection}/imports/preview`, request)).data;
    },
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
}
