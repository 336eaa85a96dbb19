import { use, useState } from 'react';
import { uploadImage } from 'wislet-client/api';
import { convertToRequestError } from '../../api/RequestError';
import { PendingUploadsContext } from '../forms/pendingUploads';

interface UploadFailure {
  fileName: string;
  message: string;
}

interface ImageUploads {
  uploadFiles: (files: File[]) => void;
  remainingCount: number;
  /** Those of the last files that were picked. */
  failures: UploadFailure[];
}

/** Uploads files in order, and makes the form's submit wait for them. A file that fails does not stop the rest. */
export function useImageUploads(purpose: 'product' | 'logo', onUpload: (url: string) => void): ImageUploads {
  const pendingUploads = use(PendingUploadsContext);
  const [remainingCount, setRemainingCount] = useState(0);
  const [failures, setFailures] = useState<UploadFailure[]>([]);

  async function uploadEachFile(files: File[]): Promise<boolean> {
    let hasFailure = false;
    setFailures([]);
    for (const [index, file] of files.entries()) {
      setRemainingCount(files.length - index);
      try {
        onUpload((await uploadImage({ body: { purpose, file } })).data.url);
      } catch (error) {
        hasFailure = true;
        const failure = { fileName: file.name, message: convertToRequestError(error).message };
        setFailures((earlierFailures) => [...earlierFailures, failure]);
      }
    }
    setRemainingCount(0);
    return !hasFailure;
  }

  function uploadFiles(files: File[]): void {
    const upload = uploadEachFile(files).finally(() => pendingUploads.delete(upload));
    pendingUploads.add(upload);
  }

  return { uploadFiles, remainingCount, failures };
}
