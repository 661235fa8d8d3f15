import { z } from 'zod';

import { DeliveryError } from './DeliveryError';
import type { Sms, SmsGateway } from './smsGateway';

const REQUEST_TIMEOUT_MS = 15_000;
const TOO_MANY_REQUESTS_STATUS = 429;

/** The ASCII characters that the 7-bit GSM alphabet has: all printable ones but the backtick. */
const GSM_TEXT_PATTERN = /^[\n\r -_a-~]*$/;
const UCS2_CODING = '2';

const networkErrorSchema = z.object({ cause: z.object({ code: z.string() }) });

function buildRequestUrl(gatewayUrl: string, { to, text }: Sms): URL {
  const url = new URL(gatewayUrl);
  url.searchParams.set('to', to);
  url.searchParams.set('text', text);
  url.searchParams.set('charset', 'UTF-8');

  // In its default 7-bit coding, Kannel replaces a character that GSM lacks with "?".
  if (!GSM_TEXT_PATTERN.test(text)) url.searchParams.set('coding', UCS2_CODING);

  return url;
}

/** `url` holds the password. An error of `fetch` and a response body can quote it, so neither is kept. */
async function fetchStatus(url: URL): Promise<number> {
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(url, { signal, redirect: 'manual' });
    await response.body?.cancel();

    return response.status;
  } catch (error) {
    const code = networkErrorSchema.safeParse(error).data?.cause.code ?? 'no response';
    throw new DeliveryError('sms_unavailable', `request to SMS_GATEWAY_URL failed: ${code}`);
  }
}

/** Sends through Kannel's `sendsms` interface. `gatewayUrl` has the credentials in its query. */
export function createKannelSmsGateway(gatewayUrl: string): SmsGateway {
  return {
    async sendSms(sms) {
      const status = await fetchStatus(buildRequestUrl(gatewayUrl, sms));
      if (status < 300) return;

      const isTemporary = status >= 500 || status === TOO_MANY_REQUESTS_STATUS;
      throw new DeliveryError(
        isTemporary ? 'sms_unavailable' : 'sms_rejected',
        `SMS_GATEWAY_URL answered with status ${status}`,
      );
    },
  };
}
