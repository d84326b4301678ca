import { useMutation } from '@tanstack/react-query';
import { exportHoursEndpoint } from '@/domain/api/report-endpoints';
import type { DateRange } from '@/domain/date-range';
import { getErrorMessage } from '@/lib/api/api-error';
import { REPORT_TIMEOUT_MS } from '@/lib/reports/report-timeout';
import { useServices } from '@/lib/services/app-services';
import { showToast } from '@/lib/stores/toast-store';

const BYTE_ORDER_MARK = '\uFEFF';

/** Downloads the team's hours as CSV, and offers the file in the share sheet. */
export function useHoursExport() {
  const { api, fileSharer } = useServices();
  return useMutation({
    async mutationFn(range: DateRange) {
      const response = await api.send(exportHoursEndpoint, { query: range, timeoutMs: REPORT_TIMEOUT_MS });
      const text = await response.text();
      await fileSharer.share({
        name: `duty-hours-${range.from}-to-${range.to}.csv`,
        mime: exportHoursEndpoint.responseContentType,
        // Decoding can remove the byte order mark, without which Excel misreads accented names.
        content: text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text,
      });
    },
    onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }),
  });
}
