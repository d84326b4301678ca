import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { AlertPresets } from '@/domain/alert-presets';
import { updatePresetsEndpoint } from '@/domain/api/preset-endpoints';
import { useSession } from '@/hooks/session/useSession';
import { getErrorMessage } from '@/lib/api/api-error';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { playHaptic } from '@/lib/haptics';

export function usePresets(): AlertPresets {
  const { templates, categories } = useSession().team;
  return { templates, categories };
}

/** Saves for an editor screen, which closes on success and keeps its values on failure. */
export function usePresetSave() {
  const navigation = useNavigation();
  const { mutate, isPending, isSuccess, error } = useApiCommand(updatePresetsEndpoint, {
    onSuccess: () => playHaptic('success'),
    onError: () => playHaptic('error'),
  });

  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return {
    savePresets: (presets: AlertPresets) => mutate({ body: presets }),
    isSaving: isPending || isSuccess,
    errorMessage: error ? getErrorMessage(error) : undefined,
  };
}

export type PresetSave = ReturnType<typeof usePresetSave>;
