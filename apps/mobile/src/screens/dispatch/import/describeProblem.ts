import type { ImportProblem } from '@tiedown/domain';

import { formatDate } from '@/formatting';
import { i18n } from '@/locales';

export function describeProblem({ code, field, detail }: ImportProblem): string {
  const detailText = detail && field === 'plannedDate' ? formatDate(detail) : detail;

  return i18n.t(`problems.${code}`, { ns: 'imports', detail: detailText ?? '' });
}
