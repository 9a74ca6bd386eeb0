import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';
import CardForCapture from '../../components/card/CardForCapture';
import CodeLetters from '../../components/card/CodeLetters';
import ScentCard from '../../components/card/ScentCard';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import Skeleton from '../../components/Skeleton';
import { useAccount } from '../../hooks/useAccount';
import ResultActions from './ResultActions';

export default function TestResultScreen() {
  const { t } = useTranslation();
  const { data: account, error, refetch } = useAccount();
  const data = account?.scentCode ? account : undefined;
  const cardToShare = useRef<Svg>(null);

  return (
    <>
      {data && <CardForCapture ref={cardToShare} result={data} />}
      <Screen contentKey={data?.scentCode} title={t('taste.result.title')}>
        <QueryView
          query={{ data, error, refetch }}
          skeleton={<Skeleton className="aspect-[9/14]" />}
        >
          {result => (
            <>
              <ScentCard result={result} />
              <ResultActions scentCode={result.scentCode} cardToShare={cardToShare} />
              <SectionHeader title={t('taste.result.letters')} className="mt-3" />
              <CodeLetters result={result} />
            </>
          )}
        </QueryView>
      </Screen>
    </>
  );
}
