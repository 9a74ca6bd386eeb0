import { useServices } from '../contexts/ServicesContext';
import { CACHE_KEYS } from '../services/cacheKeys';
import { PATHS } from '../services/paths';
import type { ReportQueue } from '../shared/enums';
import type { PostTarget, ReportPayload } from '../shared/payloads/community';
import type { ReportedPost } from '../shared/responses/community';
import { usePagedQuery } from './usePagedQuery';
import { usePostChange } from './usePostChange';

export type ModerationAction = 'hide' | 'restore';

export function useSendReport({ targetType }: PostTarget) {
  const { api } = useServices();
  return usePostChange(targetType, (report: ReportPayload) => api.post(PATHS.reports, report));
}

export function useReportQueue(queue: ReportQueue) {
  return usePagedQuery<ReportedPost>({
    queryKey: CACHE_KEYS.adminReports.in(queue),
    path: PATHS.admin.reports,
    query: { queue },
    staleTime: 0,
  });
}

export function useModeration({ targetType, targetId }: PostTarget) {
  const { api } = useServices();
  return usePostChange(targetType, (action: ModerationAction) =>
    api.post(PATHS.admin[action], { targetType, targetId }),
  );
}
