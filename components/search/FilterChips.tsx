import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { PerfumeFilter } from '../../shared/payloads/search';
import Chip from '../Chip';
import SideScroll from '../SideScroll';
import ChosenChip from './ChosenChip';
import { chosenIn, type Facet, FACETS, toggled } from './facets';
import FacetSheet from './FacetSheet';

interface FilterChipsProps {
  filter: PerfumeFilter;
  onChange(filter: PerfumeFilter): void;
}

export default function FilterChips({ filter, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Facet>();
  const toggle = (facet: Facet, id: string) => onChange(toggled(filter, facet, id));

  function open(facet: Facet) {
    Keyboard.dismiss();
    setOpened(facet);
  }

  return (
    <View>
      <SideScroll className="gap-1.5">
        {FACETS.map(facet => (
          <Chip
            key={facet}
            label={t(`discovery.filters.${facet}.name`)}
            variant={chosenIn(filter, facet).length > 0 ? 'tinted' : 'outlined'}
            trailingIcon={ChevronDown}
            onPress={() => open(facet)}
          />
        ))}
      </SideScroll>
      <SideScroll className="gap-1.5">
        {FACETS.map(facet =>
          chosenIn(filter, facet).map(id => (
            <ChosenChip key={id} facet={facet} id={id} onRemove={() => toggle(facet, id)} />
          )),
        )}
        <Chip
          label={t('discovery.filters.discontinued')}
          selected={filter.discontinued === true}
          icon={filter.discontinued ? Check : undefined}
          onPress={() => onChange({ ...filter, discontinued: !filter.discontinued })}
        />
      </SideScroll>
      {opened && (
        <FacetSheet
          facet={opened}
          chosen={chosenIn(filter, opened)}
          onToggle={id => toggle(opened, id)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}
