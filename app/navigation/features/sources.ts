import type { Feature } from '@/app/navigation/stack';

export type SourcesParamList = {
  Sources: undefined;
  ApiKeys: undefined;
  OutboundWebhooks: undefined;
};

export const sourcesFeature: Feature = {
  screens: [],
};
