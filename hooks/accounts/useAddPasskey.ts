import { useMutation, useQueryClient } from '@tanstack/react-query';
import { modelName } from 'expo-device';
import { addPasskeyEndpoint, createPasskeyOptionsEndpoint, listPasskeysEndpoint } from '@/domain/api/account-endpoints';
import { getErrorMessage } from '@/lib/api/api-error';
import { useServices } from '@/lib/services/app-services';
import { showToast } from '@/lib/stores/toast-store';

const UNAVAILABLE_MESSAGE = 'This phone may already have one. If not, check that it has a screen lock.';

export function useAddPasskey() {
  const { api, passkeys } = useServices();
  const queryClient = useQueryClient();

  const { mutate, isPending, data, error } = useMutation({
    async mutationFn() {
      const options = await api.call(createPasskeyOptionsEndpoint, {});
      const result = await passkeys.createCredential(options);
      if (result.status !== 'completed') return result.status;
      const body = { challenge: options.challenge, credential: result.credential, name: modelName ?? 'Phone' };
      await api.call(addPasskeyEndpoint, { body });
      showToast('Passkey added', { tone: 'success' });
      return result.status;
    },
    // A request that timed out may still have stored the passkey.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [listPasskeysEndpoint.path] }),
  });

  const unavailableMessage = data === 'unavailable' ? UNAVAILABLE_MESSAGE : undefined;
  return {
    isSupported: passkeys.isSupported(),
    addPasskey: () => mutate(),
    isPending,
    errorMessage: error ? getErrorMessage(error) : unavailableMessage,
  };
}
