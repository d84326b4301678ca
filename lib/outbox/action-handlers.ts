import type { ActionHandler } from './action-handler';
import { acknowledgeHandler } from './handlers/acknowledge';
import { annotateHandler } from './handlers/annotate';
import { attachPhotoHandler } from './handlers/attach-photo';
import { chatMessageHandler } from './handlers/chat-message';
import { closeHandler } from './handlers/close';
import { createAlertHandler } from './handlers/create-alert';
import { setAlertLocationHandler } from './handlers/set-alert-location';
import { viewHandler } from './handlers/view';

/** Queued actions outlive an app update, so a key and its payload's format must stay compatible. */
const handlers = {
  acknowledge: acknowledgeHandler,
  annotate: annotateHandler,
  attachPhoto: attachPhotoHandler,
  chatMessage: chatMessageHandler,
  close: closeHandler,
  createAlert: createAlertHandler,
  setAlertLocation: setAlertLocationHandler,
  view: viewHandler,
};

export type ActionPayloads = { [Type in keyof typeof handlers]: Parameters<(typeof handlers)[Type]['send']>[0] };

export const ACTION_HANDLERS: { [Type in keyof ActionPayloads]: ActionHandler<ActionPayloads[Type]> } = handlers;
