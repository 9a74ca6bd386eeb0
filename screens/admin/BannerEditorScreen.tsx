import { useTranslation } from 'react-i18next';
import DiscardGuard from '../../components/DiscardGuard';
import InvalidFormHint from '../../components/InvalidFormHint';
import Screen from '../../components/Screen';
import FilterChips from '../../components/search/FilterChips';
import SectionHeader from '../../components/SectionHeader';
import SubmitButton from '../../components/SubmitButton';
import TextField from '../../components/TextField';
import ToggleRow from '../../components/ToggleRow';
import { useSaveBanner } from '../../hooks/useAdminBanners';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { usePayloadForm } from '../../hooks/usePayloadForm';
import type { StackScreenProps } from '../../navigation/types';
import { BANNER_TITLE_LENGTH, SEARCH_TEXT_LENGTH } from '../../shared/limits';
import { BannerPayload } from '../../shared/payloads/admin';
import type { StoredImage } from '../../shared/responses/perfumes';
import BannerImageInput from './BannerImageInput';

const BLANK: BannerPayload & StoredImage = {
  title: '',
  imageId: '',
  imageUrl: '',
  filter: {},
  active: true,
};

export default function BannerEditorScreen({ route }: StackScreenProps<'BannerEditor'>) {
  const { t } = useTranslation();
  const { banner } = route.params;
  const saveMutation = useSaveBanner(banner?.id);
  const form = usePayloadForm({
    shape: BannerPayload,
    initialValues: banner ?? BLANK,
    onSubmit: saveMutation.mutateAsync,
  });
  const { title, imageUrl, filter, active } = form.values;
  useGoBackWhen(saveMutation.isSuccess);

  return (
    <Screen title={t(banner ? 'admin.banners.edit' : 'admin.banners.create')}>
      <BannerImageInput
        title={title}
        imageUrl={imageUrl}
        invalid={form.getFieldError('imageId') !== undefined}
        onUploaded={image => form.setValues(values => ({ ...values, ...image }))}
      />
      <TextField
        {...form.getTextFieldProps('title')}
        label={t('admin.banners.titleField')}
        limit={BANNER_TITLE_LENGTH.max}
      />
      <SectionHeader title={t('admin.banners.opens')} />
      <TextField
        label={t('admin.banners.searchText')}
        value={filter.q ?? ''}
        maxLength={SEARCH_TEXT_LENGTH.max}
        autoCorrect={false}
        onChangeText={text => form.setFieldValue('filter.q', text)}
      />
      <FilterChips filter={filter} onChange={changed => form.setFieldValue('filter', changed)} />
      <ToggleRow
        label={t('admin.banners.active')}
        value={active}
        onChange={isActive => form.setFieldValue('active', isActive)}
      />
      <InvalidFormHint form={form} />
      <SubmitButton form={form} label={t('common.save')} />
      <DiscardGuard when={form.dirty && !saveMutation.isSuccess} />
    </Screen>
  );
}
