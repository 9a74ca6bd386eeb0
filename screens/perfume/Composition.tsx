import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/Card';
import StyledText from '../../components/StyledText';
import Tag from '../../components/Tag';
import type { Perfume } from '../../shared/responses/perfumes';

const TIERS = ['topNotes', 'heartNotes', 'baseNotes'] as const;

function Traits({ title, names }: { title: string; names: string[] }) {
  return (
    names.length > 0 && (
      <View className="gap-2 border-t border-rule pt-3">
        <StyledText variant="overline" tone="quiet">
          {title}
        </StyledText>
        <View className="flex-row flex-wrap gap-1.5">
          {names.map(name => (
            <Tag key={name} label={name} />
          ))}
        </View>
      </View>
    )
  );
}

export default function Composition({ perfume }: { perfume: Perfume }) {
  const { t } = useTranslation();
  const tiers = TIERS.filter(tier => perfume[tier].length > 0);
  const accordName = (accord: string) =>
    t([`common.families.${accord}`, `discovery.accords.${accord}`], {
      defaultValue: accord.charAt(0).toUpperCase() + accord.slice(1),
    });
  return (
    <Card className="gap-3 p-4">
      {tiers.map(tier => (
        <View key={tier} accessible className="gap-0.5">
          <StyledText variant="overline" tone="quiet">
            {t(`discovery.perfume.${tiers.length > 1 ? tier : 'notes'}`)}
          </StyledText>
          <StyledText>{perfume[tier].join(', ')}</StyledText>
        </View>
      ))}
      {tiers.length === 0 && <StyledText tone="quiet">{t('discovery.perfume.noNotes')}</StyledText>}
      <Traits title={t('discovery.perfume.accords')} names={perfume.accords.map(accordName)} />
      <Traits
        title={t('discovery.perfume.moods')}
        names={perfume.moods.map(mood => t(`common.moods.${mood}`))}
      />
    </Card>
  );
}
