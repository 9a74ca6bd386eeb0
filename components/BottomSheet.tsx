import clsx from 'clsx';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from './IconButton';
import Overlay from './Overlay';
import SectionHeader from './SectionHeader';

interface BottomSheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  /** Pass false when `children` contain their own scroll view. The sheet's height is then fixed. */
  scroll?: boolean;
  /** Rendered below the scrolling content, so it is always visible. */
  footer: ReactNode;
}

export default function BottomSheet({
  visible,
  title,
  onClose,
  scroll = true,
  footer,
  children,
}: PropsWithChildren<BottomSheetProps>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay visible={visible} label={title} onClose={onClose} className="justify-end">
      <View
        className={clsx('rounded-t-card bg-page', scroll ? 'max-h-[90%]' : 'h-[90%]')}
        style={{ paddingBottom: bottom }}
      >
        <SectionHeader
          title={title}
          action={<IconButton icon={X} label={t('common.close')} onPress={onClose} />}
          className="py-2 pl-5 pr-2"
        />
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5">
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1 gap-3 px-5">{children}</View>
        )}
        <View className="px-5 pb-4 pt-3">{footer}</View>
      </View>
    </Overlay>
  );
}
