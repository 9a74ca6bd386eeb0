import { useTranslation } from 'react-i18next';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import StyledText from '../StyledText';
import { type Facet, fixedOptions, isLookup } from './facets';
import FilterOption, { type Selection } from './FilterOption';
import LookupOptions from './LookupOptions';

interface FacetSheetProps extends Selection {
  facet: Facet;
  onClose(): void;
}

export default function FacetSheet({ facet, onClose, ...selection }: FacetSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      visible
      title={t(`discovery.filters.${facet}.name`)}
      scroll={!isLookup(facet)}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <StyledText variant="caption" tone="quiet">
        {t(`discovery.filters.${facet}.hint`)}
      </StyledText>
      {isLookup(facet) ? (
        <LookupOptions facet={facet} {...selection} />
      ) : (
        fixedOptions(facet, t).map(option => (
          <FilterOption key={option.id} option={option} {...selection} />
        ))
      )}
    </BottomSheet>
  );
}
