import type {SeriesScope} from '@group-fitness/domain/api/schedule';
import type {Choice} from '../../../../components/controls/ChoiceGroup';
import {i18n} from '../../../../core/i18n';

export function scopeChoices(): Choice<SeriesScope>[] {
  return (['this', 'following'] as const).map(value => ({
    value,
    label: i18n.t(`schedule:scope.${value}`),
  }));
}
