import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type LookupFacet, useLookup } from '../../hooks/useSearch';
import Chip from '../Chip';
import { type Facet, fixedOptions, isLookup } from './facets';

interface ChosenChipProps<Kind = Facet> {
  facet: Kind;
  id: string;
  onRemove(): void;
}

function NamedChip({ facet, name, onRemove }: ChosenChipProps & { name: string | undefined }) {
  const { t } = useTranslation();
  const label = name ?? `${t(`discovery.filters.${facet}.name`)}…`;
  return (
    <View className="max-w-56">
      <Chip selected label={label} trailingIcon={X} onPress={onRemove} />
    </View>
  );
}

function LookedUpChip(props: ChosenChipProps<LookupFacet>) {
  const found = useLookup(props.facet, { ids: [props.id] });
  return <NamedChip {...props} name={found.data?.at(0)?.name} />;
}

/** One value of the filter. A filter holds only ids, so a brand or note asks for its name. */
export default function ChosenChip(props: ChosenChipProps) {
  const { t } = useTranslation();
  const { facet, id } = props;
  return isLookup(facet) ? (
    <LookedUpChip {...props} facet={facet} />
  ) : (
    <NamedChip {...props} name={fixedOptions(facet, t).find(option => option.id === id)?.name} />
  );
}
