import { Linking } from 'react-native';
import { getPlanEndpoint } from '@/domain/api/billing-endpoints';
import type { ApiClient } from '@/lib/api/api-client';
import type { Billing } from './billing';

/** `checkoutUrl` is the operator's own page, or null if plans are set only with the admin command. */
export function createCheckoutBilling({ api, checkoutUrl }: { api: ApiClient; checkoutUrl: string | null }): Billing {
  const getPlan = async () => (await api.call(getPlanEndpoint, {})).plan;

  return {
    getPlan,
    restore: getPlan,
    async purchase(planId) {
      if (checkoutUrl === null) return 'unavailable';
      const { teamId } = await api.call(getPlanEndpoint, {});
      const url = new URL(checkoutUrl);
      url.searchParams.set('teamId', teamId);
      url.searchParams.set('plan', planId);
      await Linking.openURL(url.toString());
      return 'started';
    },
  };
}
