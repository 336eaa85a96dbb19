import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { ApiError, createValidationError } from './api-error.js';
import type { Access, Route, UploadedFile } from './route.js';

type BodyParser = (request: Request, response: Response) => Promise<void>;

const parseShopperJson: BodyParser = promisify(express.json({ limit: '32kb' }));
// The largest JSON body is a product, which an operator can give 2,048 variants.
const PRODUCT_JSON_PARSERS: Partial<Record<Access, BodyParser>> = {
  seller: promisify(express.json({ limit: '512kb' })),
  operator: promisify(express.json({ limit: '2mb' })),
};
const parseForm: BodyParser = promisify(express.urlencoded({ limit: '32kb' }));

// Room for a multipart body's text fields, part headers and boundaries.
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

/** A path with a malformed identifier names no resource, so it is a 404. */
export function parsePathParams(route: Route, request: Request): Record<string, unknown> | undefined {
  const result = route.params?.safeParse(request.params);
  if (result?.success === false) {
    throw new ApiError('not_found', `${request.path} was not found`);
  }
  return result?.data;
}

function createFileSizeError(maxBytes: number): ApiError {
  return new ApiError('payload_too_large', `file must be at most ${maxBytes} bytes`);
}

async function readUpload(request: Request, response: Response, maxBytes: number): Promise<UploadedFile> {
  // multer reads an oversized body to its end before it reports the limit.
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES) {
    throw createFileSizeError(maxBytes);
  }
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 4096 };
  try {
    await promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'))(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw createFileSizeError(maxBytes);
    }
    throw createValidationError('file', `multipart body is malformed: ${(error as Error).message}`);
  }
  if (request.file === undefined) {
    throw createValidationError('file', 'a multipart part named "file" is required');
  }
  return { name: request.file.originalname, content: request.file.buffer };
}

/** Fills request.body, and returns the uploaded file of a multipart route. */
export async function readBody(
  route: Route,
  request: Request,
  response: Response,
): Promise<UploadedFile | undefined> {
  if (route.upload !== undefined) {
    return readUpload(request, response, route.upload.maxBytes);
  }
  if (route.body !== undefined) {
    const parseJson = PRODUCT_JSON_PARSERS[route.access] ?? parseShopperJson;
    await (route.hasFormBody ? parseForm : parseJson)(request, response);
  }
  return undefined;
}
