import { useQuery } from '@tanstack/react-query';
import {
  buildExportFileName,
  type ExportKind,
  type ExportQuery,
  exportQuerySchema,
} from '@tiedown/domain';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { fetchExportCounts } from '@/api/historyRequests';
import { useZodForm } from '@/components/Form';
import { showToast } from '@/components/Toast';
import { useServices } from '@/context/ServicesContext';
import { getPhoneTimeZone } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { useRuntime } from '@/hooks/useRuntime';

import { getPeriodRanges, type Period, PERIODS } from './periods';

export function useExportForm(kind: ExportKind) {
  const { t } = useTranslation('history');
  const { api, credentials } = useRuntime();
  const { sharing } = useServices();
  const ranges = getPeriodRanges(useNow());
  const timeZone = getPhoneTimeZone();

  const form = useZodForm(exportQuerySchema, { defaultValues: { ...ranges.thisMonth, timeZone } });
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });
  const countsQuery = useQuery({
    queryKey: ['exports', from, to, timeZone],
    queryFn: () => fetchExportCounts(api, { from, to, timeZone }),
    enabled: exportQuerySchema.safeParse({ from, to }).success,
  });

  // Either date can make the range invalid, and the count that then disappears needs an explanation.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ type }) {
          if (type === 'change') void form.trigger();
        },
      }),
    [form],
  );

  async function shareExport(query: ExportQuery): Promise<void> {
    try {
      await sharing.shareDownload({
        url: api.getUri({ url: `/exports/${kind}`, params: query }),
        token: await credentials.getToken(),
        fileName: buildExportFileName(kind, query),
        mimeType: 'text/csv',
      });
    } catch {
      showToast(t('export.failed'), 'error');
    }
  }

  return {
    control: form.control,
    countsQuery,
    period: PERIODS.find((name) => ranges[name].from === from && ranges[name].to === to) ?? null,
    selectPeriod: (period: Period | null) => period && form.reset({ ...ranges[period], timeZone }),
    shareExport: form.handleSubmit(shareExport),
    isSharing: form.formState.isSubmitting,
  };
}
