import type { IncomingHttpHeaders } from 'node:http';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { createAlexaResponse, parseAlexaRequest } from '../../inbound/alexa/parse-alexa';
import { verifyAlexaRequest } from '../../inbound/alexa/verify-alexa';
import { recordSourceError } from '../sources/source-activity';
import { acceptEvents } from './accept-events';
import type { WebhookRequest } from './source-request';
import { formatSpokenReply } from './spoken-reply';

const VERIFICATION_MESSAGES = {
  invalid_timestamp: 'The timestamp of the Alexa request is off by more than 150 seconds.',
  invalid_certificate: "The certificate of the Alexa request is not Amazon's.",
  invalid_signature: 'The Signature-256 header of the Alexa request does not match its body.',
};

/** Resolves with the skill's response. Throws the 400 that Amazon requires for a request that fails verification. */
export async function answerAlexaRequest(
  context: ServerContext,
  { source, body, payload }: WebhookRequest,
  headers: IncomingHttpHeaders,
): Promise<object> {
  const verification = await verifyAlexaRequest({ body, payload, headers }, context.network, context.clock.now());
  if (verification !== 'valid') {
    const error = new ApiError(400, verification, VERIFICATION_MESSAGES[verification]);
    await recordSourceError(context, source, error);
    throw error;
  }

  const command = parseAlexaRequest(payload);
  switch (command.type) {
    case 'raise': {
      // The payload holds an access token of Amazon's, so it is not kept.
      const result = await acceptEvents(context, { source, origin: 'voice_assistant', events: [command.event] });
      return createAlexaResponse({ text: formatSpokenReply(source, result, context.clock.now()) });
    }
    case 'prompt':
      return createAlexaResponse({
        text: 'What happened? For example, say: report line two stopped.',
        isQuestion: true,
      });
    case 'stop':
      return createAlexaResponse({ text: 'No alert was raised.' });
    case 'ignore':
      return createAlexaResponse();
  }
}
