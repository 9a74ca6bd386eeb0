import { useTranslation } from 'react-i18next';
import type { Perfume } from '../../shared/responses/perfumes';
import Tag from '../Tag';

export default function DiscontinuedTag({ perfume }: { perfume: Perfume }) {
  const { t } = useTranslation();
  return (
    perfume.discontinued && (
      <Tag tone="quiet" label={t('discovery.perfume.discontinued')} className="self-start" />
    )
  );
}
