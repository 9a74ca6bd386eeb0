import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PagedList from '../../components/PagedList';
import PerfumeRail from '../../components/perfume/PerfumeRail';
import QueryView from '../../components/QueryView';
import ReviewCard from '../../components/reviews/ReviewCard';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import Skeleton from '../../components/Skeleton';
import StyledText from '../../components/StyledText';
import { usePerfume, useSimilarPerfumes } from '../../hooks/usePerfumes';
import { usePerfumeReviews } from '../../hooks/useReviews';
import type { StackScreenProps } from '../../navigation/types';
import Composition from './Composition';
import PerfumeActions from './PerfumeActions';
import PerfumeIdentity from './PerfumeIdentity';

export default function PerfumeScreen({ route }: StackScreenProps<'Perfume'>) {
  const { t } = useTranslation();
  const { perfumeId } = route.params;
  const query = usePerfume(perfumeId);
  const similar = useSimilarPerfumes(perfumeId);
  const reviews = usePerfumeReviews(perfumeId);
  return (
    <Screen title={t('discovery.perfume.title')} scroll={false}>
      <QueryView query={query} skeleton={<Skeleton count={2} className="mx-5 h-52" />}>
        {perfume => (
          <PagedList
            query={reviews}
            headerQueries={[query, similar]}
            keyExtractor={review => review.id}
            renderItem={({ item }) => <ReviewCard review={item} />}
            empty={<StyledText tone="quiet">{t('discovery.perfume.noReviews')}</StyledText>}
            header={
              <View className="gap-5 pb-3">
                <PerfumeIdentity perfume={perfume} />
                <PerfumeActions perfume={perfume} />
                <Composition perfume={perfume} />
                <PerfumeRail title={t('discovery.perfume.similar')} query={similar} />
                <SectionHeader title={t('discovery.perfume.reviews')} />
              </View>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
