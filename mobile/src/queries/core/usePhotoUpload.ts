import type { AxiosProgressEvent } from 'axios';
import { useState } from 'react';
import { uploadImage } from 'wislet-client/api';
import { MINUTE_MS } from 'wislet-client/time';
import type { MediaPurpose } from 'wislet-client/types';
import { hasErrorCode } from '../../api/problem';
import { useServices } from '../../context/ServicesContext';
import { isMediaPath } from '../../domain/media';
import type { FormFilePart } from '../../services/PhotoPicker';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

interface MultipartRequest<Fields> {
  body: Fields & { file: Blob };
  bodySerializer: () => FormData;
  headers: Record<string, string>;
  timeout: number;
}

/** The generated serializer would turn React Native's `{uri}` part into JSON, so the form is built here. */
export function createMultipartRequest<Fields extends Record<string, string>>(
  filePart: FormFilePart,
  fields: Fields,
): MultipartRequest<Fields> {
  const body = { ...fields, file: filePart as Blob };
  const form = new FormData();
  Object.entries<string | Blob>(body).forEach(([name, value]) => form.append(name, value));
  return {
    body,
    bodySerializer: () => form,
    // Without it axios labels the request URL-encoded, which Android refuses for a multipart body.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  };
}

export interface UploadState {
  /** From 0 to 1 while photos are uploading. */
  uploadProgress: number | undefined;
  /** The last photo that the server could not use. */
  rejectedPhotoUri: string | undefined;
}

interface PhotoUpload extends UploadState {
  /** Returns the media URLs. A retry skips the photos that were already uploaded. */
  uploadPhotos: (uris: string[]) => Promise<string[]>;
}

export function usePhotoUpload(purpose: MediaPurpose): PhotoUpload {
  const { photoPicker } = useServices();
  const [mediaUrlsByUri] = useState(() => new Map<string, string>());
  const [uploadProgress, setUploadProgress] = useState<number>();
  const [rejectedPhotoUri, setRejectedPhotoUri] = useState<string>();

  async function uploadPhoto(
    uri: string,
    onUploadProgress: (event: AxiosProgressEvent) => void,
  ): Promise<string> {
    const request = createMultipartRequest(await photoPicker.createFormPart(uri), { purpose });
    try {
      const { data } = await uploadImage({ ...request, onUploadProgress });
      mediaUrlsByUri.set(uri, data.url);
      return data.url;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_image') || hasErrorCode(error, 'payload_too_large')) {
        setRejectedPhotoUri(uri);
      }
      throw error;
    }
  }

  async function uploadPhotos(uris: string[]): Promise<string[]> {
    const mediaUrls: string[] = [];
    try {
      for (const [index, uri] of uris.entries()) {
        const reportProgress = (event: AxiosProgressEvent): void =>
          setUploadProgress((index + (event.progress ?? 0)) / uris.length);
        const mediaUrl = isMediaPath(uri) ? uri : mediaUrlsByUri.get(uri);
        mediaUrls.push(mediaUrl ?? (await uploadPhoto(uri, reportProgress)));
      }
      return mediaUrls;
    } finally {
      setUploadProgress(undefined);
    }
  }

  return { uploadProgress, rejectedPhotoUri, uploadPhotos };
}
