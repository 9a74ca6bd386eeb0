import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import type { AdSlotProps } from '../../services/ads';
import StyledText from '../StyledText';
import AdBoundary from './AdBoundary';

export default function Ad({ placement }: Pick<AdSlotProps, 'placement'>) {
  const { t } = useTranslation();
  const { adSlot: Provider } = useServices();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const onLoad = useCallback(() => setStatus('loaded'), []);
  const onFail = useCallback(() => setStatus('failed'), []);

  if (!Provider || status === 'failed') {
    return null;
  }
  return (
    <AdBoundary>
      <View
        aria-hidden={status === 'loading'}
        // Out of the flow while it loads, so that its parent leaves no gap for it either.
        className={status === 'loading' ? 'absolute inset-x-0 h-0 overflow-hidden' : 'gap-1'}
      >
        <StyledText variant="overline" tone="quiet">
          {t('discovery.ad')}
        </StyledText>
        <Provider placement={placement} onLoad={onLoad} onFail={onFail} />
      </View>
    </AdBoundary>
  );
}
