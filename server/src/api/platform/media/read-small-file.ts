import fs from 'node:fs';
import { promisify } from 'node:util';

const openFile = promisify(fs.open);
const readBytes = promisify(fs.read);

/**
 * Most requests are image reads, and each call into the thread pool costs the request thread more than the call itself.
 * fs.readFile makes four; this makes only the two that can wait for the disk.
 */
export async function readSmallFile(filePath: string): Promise<Buffer> {
  const descriptor = await openFile(filePath, 'r');
  try {
    const { size } = fs.fstatSync(descriptor);
    const { buffer, bytesRead } = await readBytes(descriptor, Buffer.allocUnsafe(size), 0, size, 0);
    if (bytesRead !== size) {
      throw new Error(`expected ${size} bytes from ${filePath}, received ${bytesRead}`);
    }
    return buffer;
  } finally {
    fs.closeSync(descriptor);
  }
}
