import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Response } from 'express';
import { onTestFinished } from 'vitest';
import { ModelServerClient } from '#integrations/model-server-client.js';

export type Responder = (response: Response) => unknown;

export function respondWithMessage(message: object, finishReason = 'stop'): Responder {
  const choice = {
    index: 0,
    finish_reason: finishReason,
    message: { role: 'assistant', content: null, refusal: null, ...message },
  };
  return (response) =>
    response.json({
      id: 'chatcmpl-1',
      object: 'chat.completion',
      created: 0,
      model: 'test-model',
      choices: [choice],
    });
}

/** Starts a Chat Completions server on the loopback address, until the test ends. */
export async function startModelServer(sendResponse: Responder) {
  const requestBodies: { model: string; messages: { role: string; content: string }[] }[] = [];
  const modelServer = express()
    .post('/v1/chat/completions', express.json(), (request, response) => {
      requestBodies.push(request.body);
      sendResponse(response);
    })
    .listen(0, '127.0.0.1');
  await once(modelServer, 'listening');
  onTestFinished(() => modelServer.close().closeAllConnections());
  const baseUrl = `http://127.0.0.1:${(modelServer.address() as AddressInfo).port}/v1`;
  return { client: new ModelServerClient(baseUrl, 'test-model', 'test-key'), requestBodies };
}
