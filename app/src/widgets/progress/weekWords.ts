import {mondayOf} from '@group-fitness/domain/dates';
import {isMet, type Week} from '@group-fitness/domain/streak';
import {i18n} from '../../core/i18n';
import {dateLabel} from '../../utils/format';

export function weekName(id: string): string {
  return i18n.t('progress:weekOf', {date: dateLabel(mondayOf(id), 'date')});
}

export function weekResult(week: Week): string {
  return i18n.t(isMet(week) ? 'progress:week.met' : 'progress:week.count', {
    done: week.count,
    goal: week.goal,
  });
}
