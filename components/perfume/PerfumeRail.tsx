import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Perfume } from '../../shared/responses/perfumes';
import QueryView, { type QueryState } from '../QueryView';
import SectionHeader from '../SectionHeader';
import SideScroll from '../SideScroll';
import Skeleton from '../Skeleton';
import StyledText from '../StyledText';
import DiscontinuedTag from './DiscontinuedTag';
import PerfumeLink from './PerfumeLink';
import PerfumePicture from './PerfumePicture';

// At either size the window's edge clips a tile, which shows that the rail scrolls.
const TILE_WIDTH = 'w-[124px] min-[400px]:w-[144px]';
const TILE_HEIGHT = 'h-[124px] min-[400px]:h-[144px]';

function Tile({ perfume }: { perfume: Perfume }) {
  return (
    <PerfumeLink perfumeId={perfume.id} className={clsx('gap-1.5', TILE_WIDTH)}>
      <PerfumePicture perfume={perfume} className={clsx('rounded-card', TILE_HEIGHT)} />
      <View>
        <StyledText variant="label" numberOfLines={2}>
          {perfume.name}
        </StyledText>
        <StyledText variant="caption" tone="quiet" numberOfLines={1}>
          {perfume.brand.name}
        </StyledText>
      </View>
      <DiscontinuedTag perfume={perfume} />
    </PerfumeLink>
  );
}

interface PerfumeRailProps {
  title: string;
  action?: ReactNode;
  query: QueryState<Perfume[]>;
}

export default function PerfumeRail({ title, action, query }: PerfumeRailProps) {
  const { t } = useTranslation();
  return (
    <View testID="perfume-rail" className="gap-3">
      <SectionHeader title={title} action={action} />
      <QueryView
        compact
        query={query}
        skeleton={
          <View className="-mr-5">
            <Skeleton horizontal count={4} className={clsx('mb-10', TILE_WIDTH, TILE_HEIGHT)} />
          </View>
        }
      >
        {perfumes =>
          perfumes.length > 0 ? (
            <SideScroll className="gap-3">
              {perfumes.map(perfume => (
                <Tile key={perfume.id} perfume={perfume} />
              ))}
            </SideScroll>
          ) : (
            <StyledText tone="quiet">{t('discovery.emptyRail')}</StyledText>
          )
        }
      </QueryView>
    </View>
  );
}
