import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';

/** Opens the photo library, and says why if no photo could be taken from it. */
export function usePhotoPick(onPicked: (photo: FormData) => void) {
  const { t } = useTranslation();
  const { device } = useServices();
  const toast = useToast();
  return async () => {
    const pick = await device.pickPhoto();
    if (pick.outcome === 'picked') {
      onPicked(pick.form);
    } else if (pick.outcome !== 'cancelled') {
      toast.show(t(`errors.photo.${pick.outcome}`));
    }
  };
}
