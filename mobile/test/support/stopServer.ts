export default function stopServer() {
  return globalThis.testServer.stopServer();
}
