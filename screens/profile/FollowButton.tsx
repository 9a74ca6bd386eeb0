import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import OfflineNotice from '../../components/OfflineNotice';
import { useMembersOnly } from '../../hooks/useMembersOnly';
import { useOnline } from '../../hooks/useOnline';
import { useSetFollowing } from '../../hooks/useProfile';
import type { Profile } from '../../shared/responses/community';

export default function FollowButton({ profile: { id, followed } }: { profile: Profile }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { mutate, isPending } = useSetFollowing(id);
  const setFollowing = useMembersOnly(mutate);
  return (
    <>
      <Button
        variant={followed ? 'secondary' : 'primary'}
        label={t(followed ? 'community.profile.unfollow' : 'community.profile.follow')}
        busy={isPending}
        disabled={!isOnline}
        onPress={() => setFollowing(!followed)}
      />
      <OfflineNotice />
    </>
  );
}
