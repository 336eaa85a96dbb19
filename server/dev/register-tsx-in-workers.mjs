// On Node 20, tsx registers its loader only in the main thread. This preload can go when it covers workers too.
import { isMainThread } from 'node:worker_threads';
import { register } from 'tsx/esm/api';

if (!isMainThread) {
  register();
}
