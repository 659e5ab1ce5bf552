import type {SeriesScope} from '@group-fitness/domain/api/schedule';
import {useTranslation} from 'react-i18next';
import type {Choice} from '../../../../components/controls/ChoiceGroup';

export function useScopes(): Choice<SeriesScope>[] {
  const {t} = useTranslation('schedule');
  return (['this', 'following'] as const).map(value => ({
    value,
    label: t(`scope.${value}`),
  }));
}
