import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { previewRotationEndpoint } from '@/domain/api/rotation-endpoints';
import { type RotationFields, rotationInputSchema } from '@/domain/rotation';
import { useServices } from '@/lib/services/app-services';

/** The first shifts of an unsaved rotation, planned by the server. `isValid` is false while it cannot be planned. */
export function useRotationPreview(fields: RotationFields) {
  const { api } = useServices();
  // The name changes no shift, so typing it sends no request.
  const body = { ...fields, name: 'Preview' };
  const isValid = rotationInputSchema.safeParse(body).success;
  const { data, error, refetch } = useQuery({
    queryKey: [previewRotationEndpoint.path, body],
    queryFn: () => api.call(previewRotationEndpoint, { body }),
    enabled: isValid,
    placeholderData: keepPreviousData,
  });
  return { isValid, shifts: data?.items, error, retry: () => void refetch() };
}
