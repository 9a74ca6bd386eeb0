import { useTranslation } from 'react-i18next';
import StyledText from '../../components/StyledText';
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
  const hasPosts = preview.reviews + preview.comments > 0;
  return (
    <Card className="gap-4 p-4">
      <Fact heading={t('deletion.erasedNow')}>
        <StyledText>{t('deletion.personal', counts)}</StyledText>
        {hasPosts && erasePostsNow && <StyledText>{t('deletion.postsNow', counts)}</StyledText>}
      </Fact>
      <Fact heading={t('deletion.erasedBy', { date: formatDate(preview.purgeBy) })}>
        {hasPosts && !erasePostsNow && <StyledText>{t('deletion.postsLater', counts)}</StyledText>}
        <StyledText>{t('deletion.learned')}</StyledText>
      </Fact>
    </Card>
  );
}
