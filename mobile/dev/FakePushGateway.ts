import type { Notification } from 'wislet-client/types';
import type { MessageHandler, PushGateway } from '../src/services/PushGateway';

/** Emits test messages on demand, beside those of the gateway that it wraps. */
export class FakePushGateway implements PushGateway {
  private readonly handlers = new Set<MessageHandler>();

  constructor(private readonly gateway: PushGateway) {}

  register(token: string): Promise<void> {
    return this.gateway.register(token);
  }

  unregister(): Promise<void> {
    return this.gateway.unregister();
  }

  onMessage(handler: MessageHandler): () => void {
    const removeGatewayHandler = this.gateway.onMessage(handler);
    this.handlers.add(handler);
    return () => {
      removeGatewayHandler();
      this.handlers.delete(handler);
    };
  }

  emitTestMessage(fields: Partial<Notification> = {}): void {
    const notification: Notification = {
      id: String(Date.now()),
      kind: 'update',
      title: { ar: 'رسالة تجريبية', en: 'Test message' },
      body: { ar: 'من البوابة التجريبية.', en: 'From the fake gateway.' },
      target: 'notifications',
      isSilent: false,
      readAt: null,
      sentAt: new Date().toISOString(),
      ...fields,
    };
    this.handlers.forEach((handler) => handler(notification));
  }
}
