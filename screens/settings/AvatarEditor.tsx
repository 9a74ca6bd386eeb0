import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import StyledText from '../../components/StyledText';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { useToast } from '../../contexts/ToastContext';
import { useSaveAvatar } from '../../hooks/useAccount';
import { useOnline } from '../../hooks/useOnline';
import { usePhotoPick } from '../../hooks/usePhotoPick';
import type { Account } from '../../shared/responses/accounts';

export default function AvatarEditor({ account }: { account: Account }) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useOnline();
  const save = useSaveAvatar();
  const pickPhoto = usePhotoPick(photo =>
    save.mutateAsync(photo).then(() => toast.show(t('settings.photoSaved')), toast.showError),
  );
  return (
    <Card className="flex-row items-center gap-4 p-4">
      <Avatar member={account} size={64} />
      <View className="flex-1 items-start gap-2">
        <StyledText variant="caption" tone="quiet" numberOfLines={1} className="max-w-full">
          {account.email}
        </StyledText>
        <Button
          compact
          variant="tinted"

          label={t('settings.changePhoto')}
          busy={save.isPending}
          disabled={!isOnline}
          onPress={pickPhoto}
          className="max-w-full"
        />
      </View>
    </Card>
  );
}
