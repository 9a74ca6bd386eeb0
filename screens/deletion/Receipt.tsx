import Check from 'lucide-react-native/icons/check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import StyledText from '../../components/StyledText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useCloseDeletion } from '../../hooks/useAccountDeletion';
import { PATHS } from '../../services/paths';
import type { DeletionReceipt } from '../../shared/responses/accounts';
import { formatDate } from '../../utils/format';
import Fact from './Fact';
import OutcomeLayout from './OutcomeLayout';

export default function Receipt({ receiptKey, state, purgeBy }: DeletionReceipt) {
  const { t } = useTranslation();
  const toast = useToast();
  const close = useCloseDeletion();
  const link = useServices().apiUrl + PATHS.deletions.page(receiptKey);
  return (
    <OutcomeLayout
      icon={state === 'pending' ? Hourglass : Check}
      title={t(`deletion.receipt.${state}.title`)}
      message={t(`deletion.receipt.${state}.message`)}
      actions={<Button label={t('common.done')} onPress={close} />}
    >
      <Card className="gap-4 p-4">
        {state !== 'purged' && (
          <Fact heading={t('deletion.erasedBy', { date: formatDate(purgeBy) })}>
            <StyledText>{t('deletion.receipt.rest')}</StyledText>
          </Fact>
        )}
        <Fact heading={t('deletion.receipt.heading')}>
          <StyledText>{t('deletion.receipt.keepLink')}</StyledText>
          <StyledText selectable variant="caption" tone="accent">
            {link}
          </StyledText>
        </Fact>
        <Button
          compact
          variant="tinted"
          icon={ExternalLink}
          label={t('deletion.receipt.open')}
          onPress={() => Linking.openURL(link).catch(toast.showError)}
        />
      </Card>
    </OutcomeLayout>
  );
}
