import { useTranslation } from 'react-i18next';
import type { PostStatus } from '../../shared/enums';
import Tag from '../Tag';

export default function HiddenTag({ status }: { status: PostStatus }) {
  const { t } = useTranslation();
  return status === 'hidden' && <Tag tone="danger" label={t('community.hidden')} />;
}
