import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TestResult } from '../../shared/responses/accounts';
import CardDrawing from './CardDrawing';
import { spokenCard } from './describeResult';

export default function ScentCard({ result }: { result: TestResult }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={spokenCard(result, t)}
      className="w-full overflow-hidden rounded-card"
    >
      <CardDrawing result={result} />
    </View>
  );
}
