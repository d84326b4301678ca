import { defineScreen, type Feature } from '@/app/navigation/stack';
import { ApiKeysScreen } from '@/app/screens/sources/ApiKeysScreen';
import { NewSourceScreen } from '@/app/screens/sources/NewSourceScreen';
import { OutboundWebhooksScreen } from '@/app/screens/sources/OutboundWebhooksScreen';
import { SourceDetailScreen } from '@/app/screens/sources/SourceDetailScreen';
import { SourceMappingScreen } from '@/app/screens/sources/SourceMappingScreen';
import { SourceSettingsScreen } from '@/app/screens/sources/SourceSettingsScreen';
import { SourceSetupScreen } from '@/app/screens/sources/SourceSetupScreen';
import { SourcesScreen } from '@/app/screens/sources/SourcesScreen';

export type SourcesParamList = {
  Sources: undefined;
  NewSource: undefined;
  SourceDetail: { sourceId: string };
  SourceSettings: { sourceId: string };
  SourceSetup: { sourceId: string };
  SourceMapping: { sourceId: string };
  ApiKeys: undefined;
  OutboundWebhooks: undefined;
};

export const sourcesFeature: Feature = {
  screens: [
    defineScreen('Sources', SourcesScreen),
    defineScreen('NewSource', NewSourceScreen),
    defineScreen('SourceDetail', SourceDetailScreen),
    defineScreen('SourceSettings', SourceSettingsScreen),
    defineScreen('SourceSetup', SourceSetupScreen),
    defineScreen('SourceMapping', SourceMappingScreen),
    defineScreen('ApiKeys', ApiKeysScreen),
    defineScreen('OutboundWebhooks', OutboundWebhooksScreen),
  ],
};
