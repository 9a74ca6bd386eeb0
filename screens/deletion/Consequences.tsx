import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import type { DeletionPreview } from '../../shared/responses/accounts';
import { formatDate } from '../../utils/format';
import Fact from './Fact';

interface ConsequencesProps {
  preview: DeletionPreview;
  erasePostsNow: boolean;
}

export default function Consequences({ preview, erasePostsNow }: ConsequencesProps) {
  const { t } = useTranslation();
  const counts = {
    shelved: t('deletion.shelved', { count: preview.shelved }),
    follows: t('deletion.follows', { count: preview.follows }),
    reviews: t('deletion.reviews', { count: preview.reviews }),
    comments: t('deletion.comments', { count: preview.comments }),
  };
  return (
    <Card className="gap-4 p-4">
      <Fact heading={t('deletion.erasedNow')}>
        <AppText>{t('deletion.personal', counts)}</AppText>
        {erasePostsNow && <AppText>{t('deletion.postsNow', counts)}</AppText>}
      </Fact>
      <Fact heading={t('deletion.erasedBy', { date: formatDate(preview.purgeBy) })}>
        {!erasePostsNow && <AppText>{t('deletion.postsLater', counts)}</AppText>}
        <AppText>{t('deletion.learned')}</AppText>
      </Fact>
    </Card>
  );
}
