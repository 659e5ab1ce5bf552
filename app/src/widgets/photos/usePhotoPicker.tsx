import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/layout/Banner';
import {showToast} from '../../components/overlays/toast';
import {openSettings} from '../../device/openSettings';
import {photoPicker, type PickedPhoto} from '../../device/photoPicker';

type Source = 'library' | 'camera';

interface Picker {
  pick: (source: Source) => Promise<void>;
  picking: Source | undefined;
  /** Says why the last attempt gave no photo or too few, and how to mend that. */
  problem: ReactNode;
}

export function usePhotoPicker(
  most: number,
  onPicked: (photos: PickedPhoto[]) => void,
): Picker {
  const {t} = useTranslation('photos');
  const [picking, setPicking] = useState<Source>();
  const [denied, setDenied] = useState<Source>();
  const [leftOut, setLeftOut] = useState(0);

  return {
    picking,
    async pick(source) {
      setPicking(source);
      const outcome = await (source === 'library'
        ? photoPicker.fromLibrary(most)
        : photoPicker.fromCamera());
      setPicking(undefined);
      setDenied(outcome.status === 'denied' ? source : undefined);
      setLeftOut(outcome.status === 'picked' ? outcome.leftOut : 0);
      if (outcome.status === 'picked') onPicked(outcome.photos);
      if (outcome.status === 'failed')
        showToast(t('picker.failed'), {kind: 'error'});
    },
    problem:
      leftOut > 0 ? (
        <Banner
          tint="warning"
          message={t('picker.leftOut', {count: leftOut})}
        />
      ) : (
        denied && (
          <Banner
            tint="warning"
            message={t(`picker.denied.${denied}`)}
            action={
              openSettings
                ? {label: t('picker.settings'), onPress: () => openSettings?.()}
                : undefined
            }
          />
        )
      ),
  };
}
