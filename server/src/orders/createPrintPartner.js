// Our side of the contract in docs/print-partner.md.
import { Refusal, field, forbidden, parseInput } from '@hibinoki/domain';
import { z } from 'zod';
import { isSameSecret, signatureOf } from '../secrets.js';

// Shorter than the app's own wait, so that it hears why.
const TIMEOUT_MS = 10_000;

const partnerOrderId = field.line(100);
const priceReply = z.object({
  amount: z.number().positive(),
  currency: z.string().regex(/^[A-Z]{3}$/),
});
const orderReply = z.object({
  partnerOrderId,
  checkoutUrl: field.line(2000).pipe(z.url({ protocol: /^https?$/ })),
});
const callbackInput = field.object({
  reference: field.id,
  partnerOrderId,
  status: field.oneOf(['paid', 'printing', 'shipped', 'cancelled']),
});

/** The print partner that the settings name, or null. */
export function createPrintPartner(settings) {
  const secret = settings.PRINT_PARTNER_SECRET;
  if (!secret) return null;

  async function ask(method, path, replyShape, body) {
    try {
      const reply = await fetch(settings.PRINT_PARTNER_URL + path, {
        method,
        body: JSON.stringify(body),
        headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'application/json' },
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const text = await reply.text();
      if (!reply.ok) throw Object.assign(new Error('Refused'), { code: reply.status });
      return replyShape.parse(JSON.parse(text));
    } catch (error) {
      throw Object.assign(new Refusal(503, 'partnerAway'), { cause: error.cause ?? error });
    }
  }

  // Derived, not drawn: a retry sends the same addresses, and a copy of the database opens none.
  const pagesTokenOf = (orderId) => signatureOf(`pages of ${orderId}`, secret);

  return {
    price: () => ask('GET', '/price', priceReply),

    submit({ id, photoKeys }) {
      const ours = `${settings.PUBLIC_URL}/print`;
      return ask('POST', '/orders', orderReply, {
        reference: id,
        pages: photoKeys.map((_, at) => `${ours}/${id}/${pagesTokenOf(id)}/${at + 1}`),
        callbackUrl: `${ours}/callback`,
      });
    },

    opensPages: (orderId, token) => isSameSecret(token, pagesTokenOf(orderId)),

    readCallback({ headers, rawBody = '', body }) {
      const signature = headers['x-signature'] ?? '';
      if (!isSameSecret(signature, signatureOf(rawBody, secret))) throw forbidden();
      return parseInput(callbackInput, body);
    },
  };
}
