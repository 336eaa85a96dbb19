import { describe, expect, it, vi } from 'vitest';
import { createTestServer } from '../../support/test-server.js';

describe.each(['queued', 'unknown'] as const)('a sign-in SMS whose outcome is %s', (outcome) => {
  async function requestFirstCode() {
    const server = await createTestServer();
    vi.spyOn(server.context.smsSender, 'sendSms').mockResolvedValue(outcome);
    const requestCode = () => server.guest.post('/auth/phone/request').send({ phone: '03 123 456' });
    return { requestCode, firstResponse: await requestCode() };
  }

  it('is not reported as sent', async () => {
    const { firstResponse } = await requestFirstCode();

    expect(firstResponse.body.code).toBe('sms_unavailable');
  });

  it("counts against the phone's limits", async () => {
    const { requestCode } = await requestFirstCode();

    expect((await requestCode()).body.code).toBe('code_requested_too_soon');
  });
});
