import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import { REPORT_QUEUES } from '../../shared/enums';
import BannerList from './BannerList';
import ReportList from './ReportList';

const SECTIONS = [...REPORT_QUEUES, 'banners'] as const;

export default function AdminScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('open');
  return (
    <Screen title={t('admin.title')} scroll={false}>
      <View className="gap-3 px-5 pb-3">
        <SegmentedTabs
          options={SECTIONS}
          value={section}
          onChange={setSection}
          getLabel={option => t(`admin.sections.${option}`)}
        />
        <OfflineNotice />
      </View>
      {section === 'banners' ? <BannerList /> : <ReportList key={section} queue={section} />}
    </Screen>
  );
}
