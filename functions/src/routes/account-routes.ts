import {
  addPasskeyEndpoint,
  confirmPhoneEndpoint,
  createPasskeyOptionsEndpoint,
  listPasskeysEndpoint,
  removePasskeyEndpoint,
  removePhoneEndpoint,
  requestPhoneCodeEndpoint,
  updateChannelsEndpoint,
} from '@/domain/api/account-endpoints';
import { implementRoute, type Route } from '../http/route';
import { addPasskey, listPasskeys, removePasskey, startPasskeyCreation } from '../services/accounts/passkeys';
import { confirmPhone, parsePhoneField, removePhone, requestPhoneCode } from '../services/accounts/phone-numbers';
import { updateChannels } from '../services/accounts/update-channels';
import { billingRoutes } from './billing-routes';
import { signInRoutes } from './sign-in-routes';

export const accountRoutes: Route[] = [
  ...signInRoutes,
  ...billingRoutes,

  implementRoute(requestPhoneCodeEndpoint, async ({ context, caller, body }) =>
    requestPhoneCode(context, caller, await parsePhoneField('phone', body.phone, body.region)),
  ),

  implementRoute(confirmPhoneEndpoint, ({ context, caller, body }) => confirmPhone(context, caller.id, body.code)),

  implementRoute(removePhoneEndpoint, ({ transaction, caller }) => removePhone(transaction, caller.id)),

  implementRoute(updateChannelsEndpoint, ({ transaction, caller, body }) => updateChannels(transaction, caller, body)),

  implementRoute(listPasskeysEndpoint, async ({ transaction, caller }) => ({
    items: await listPasskeys(transaction, caller.id),
    nextCursor: null,
  })),

  implementRoute(createPasskeyOptionsEndpoint, ({ context, transaction, caller }) =>
    startPasskeyCreation(context, transaction, caller),
  ),

  implementRoute(addPasskeyEndpoint, ({ context, transaction, caller, body }) =>
    addPasskey(context, transaction, { ...body, userId: caller.id }),
  ),

  implementRoute(removePasskeyEndpoint, ({ transaction, caller, params }) =>
    removePasskey(transaction, caller.id, params.passkeyId),
  ),
];
