import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/overlays/toast';
import {share} from '../../device/share';
import {useWrite} from '../../hooks/useWrite';
import {fetchMyData} from '../../services/leaving.api';

export function useDownload(): {start: () => void; busy: boolean} {
  const {t} = useTranslation('leaving');
  const {mutate, isPending} = useWrite(
    async () =>
      share.file({
        name: 'group-fitness-data.json',
        mimeType: 'application/json',
        bytes: await fetchMyData(),
      }),
    {
      onSuccess: outcome =>
        outcome === 'saved' && showToast(t('download.saved')),
    },
  );
  return {start: () => mutate(), busy: isPending};
}
