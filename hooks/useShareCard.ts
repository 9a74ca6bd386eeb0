import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import type { ScentCode } from '../shared/taste';

export function useShareCard(scentCode: ScentCode) {
  const { t } = useTranslation();
  const { device } = useServices();
  const toast = useToast();
  return useMutation({
    mutationFn: async (card: Svg) =>
      device.files.share({
        name: `scentiform-${scentCode}.png`,
        mimeType: 'image/png',
        content: await device.cardCapture.toPng(card),
        encoding: 'base64',
      }),
    onError: () => toast.show(t('taste.result.shareFailed')),
  });
}
