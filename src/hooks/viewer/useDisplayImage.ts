import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId } from 'react';

import type { FileStore } from '@/device/FileStore';
import { useServices } from '@/hooks/common/useServices';
import { createDisplayImage, type DisplayImage } from '@/services/imaging/viewerImages';
import type { PartFile } from '@/services/records/types';
import { logError } from '@/utils/logError';

function removeDisplayImage(files: FileStore, { directoryUri }: DisplayImage): void {
  files.removeEntry(directoryUri).catch((error) => logError('Removing a display image', error));
}

/** The files exist for as long as the calling component is mounted, so no two components share them. */
export function useDisplayImage(part: PartFile): UseQueryResult<DisplayImage> {
  const { context } = useServices();
  const { files } = context.adapters;
  const query = useQuery({
    queryKey: ['viewer', 'displayImage', part.id, useId()],
    async queryFn({ signal }) {
      const image = await createDisplayImage(context, part);
      if (signal.aborted) removeDisplayImage(files, image);
      return image;
    },
  });
  const image = query.data;
  useEffect(() => image && (() => removeDisplayImage(files, image)), [files, image]);
  return query;
}
