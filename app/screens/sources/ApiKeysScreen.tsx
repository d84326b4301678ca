import { ApiKeyList } from '@/components/api-keys/ApiKeyList';
import { CreateApiKeyButton } from '@/components/api-keys/CreateApiKeyButton';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { StackScreen } from '@/components/ui';

export function ApiKeysScreen() {
  return (
    <StackScreen title="API keys" banner={<OfflineBanner />} footer={<CreateApiKeyButton />}>
      <ApiKeyList />
    </StackScreen>
  );
}
