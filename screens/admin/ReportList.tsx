import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import { useReportQueue } from '../../hooks/useReports';
import type { ReportQueue } from '../../shared/enums';
import ReportedPostCard from './ReportedPostCard';

export default function ReportList({ queue }: { queue: ReportQueue }) {
  const { t } = useTranslation();
  const posts = useReportQueue(queue);
  return (
    <PagedList
      query={posts}
      keyExtractor={post => post.targetId}
      renderItem={({ item }) => <ReportedPostCard post={item} queue={queue} />}
      empty={
        <EmptyState
          icon={ShieldCheck}
          title={t(`admin.reports.empty.${queue}.title`)}
          message={t(`admin.reports.empty.${queue}.message`)}
        />
      }
    />
  );
}
