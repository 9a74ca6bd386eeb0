import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ScentCard from '../../components/card/ScentCard';
import PagedList from '../../components/PagedList';
import PerfumeRow from '../../components/perfume/PerfumeRow';
import QueryView from '../../components/QueryView';
import ReviewCard from '../../components/reviews/ReviewCard';
import SegmentedTabs from '../../components/SegmentedTabs';
import Skeleton from '../../components/Skeleton';
import {
  PROFILE_LISTS,
  type ProfileList,
  useProfile,
  useProfileList,
} from '../../hooks/useProfile';
import { useViewer } from '../../hooks/useViewer';
import type { Profile } from '../../shared/responses/community';
import { formatNumber } from '../../utils/format';
import EmptyList from './EmptyList';
import FollowButton from './FollowButton';
import OwnTasteLinks from './OwnTasteLinks';
import ProfileIdentity from './ProfileIdentity';

export default function ProfileView({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const isOwn = useViewer().userId === userId;
  const [list, setList] = useState<ProfileList>('owned');
  const query = useProfile(userId);
  const entries = useProfileList(userId, list);

  const getTabLabel = ({ reviewCount, shelfCounts }: Profile, tab: ProfileList) =>
    tab === 'reviews'
      ? `${formatNumber(reviewCount)}\n${t('community.profile.reviews')}`
      : `${formatNumber(shelfCounts[tab])}\n${t(`common.shelves.${tab}`)}`;

  return (
    <QueryView query={query} skeleton={<Skeleton count={3} className="mx-5 h-28" />}>
      {profile => (
        <PagedList
          query={entries}
          headerQueries={[query]}
          keyExtractor={entry => entry.perfumeId}
          renderItem={({ item }) =>
            'shelf' in item ? (
              <PerfumeRow perfume={item.perfume} />
            ) : (
              <ReviewCard withPerfume review={item} />
            )
          }
          empty={<EmptyList list={list} isOwn={isOwn} />}
          header={
            <View className="gap-4 pb-3">
              <ProfileIdentity profile={profile} />
              {isOwn ? (
                <OwnTasteLinks hasCode={profile.scentCode !== null} />
              ) : (
                <FollowButton profile={profile} />
              )}
              {profile.scentCode && (
                <View className="w-full max-w-[280px] self-center">
                  <ScentCard result={profile} />
                </View>
              )}
              <SegmentedTabs
                options={PROFILE_LISTS}
                value={list}
                onChange={setList}
                getLabel={tab => getTabLabel(profile, tab)}
              />
            </View>
          }
        />
      )}
    </QueryView>
  );
}
