import type {RosterEntry} from '@group-fitness/domain/api/members';
import {namesakeTags} from '@group-fitness/domain/namesakes';
import {localDate} from '@group-fitness/domain/time';
import type {SelectOption} from '../../components/overlays/SelectSheet';
import {i18n} from '../../core/i18n';
import {dateLabel, dotted} from '../../utils/format';

/** A roster as choices, by membership. Namesakes get their tag, and what else tells them apart. */
export function memberOptions(
  roster: RosterEntry[],
  zone: string,
): SelectOption[] {
  const tags = namesakeTags(roster);
  return roster.map(({id, userId, name, role, joinedAt}) => {
    const tag = tags.get(userId);
    if (!tag) return {value: id, label: name};
    const date =
      joinedAt && dateLabel(localDate(Date.parse(joinedAt), zone), 'date');
    return {
      value: id,
      label: dotted(name, tag),
      detail: dotted(
        i18n.t(`tribes:roles.${role}`),
        date && i18n.t('members:record.joined', {date}),
      ),
    };
  });
}
