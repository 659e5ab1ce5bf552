import type {RosterEntry} from '@group-fitness/domain/api/members';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/layout/EmptyState';
import {Loaded} from '../../components/layout/Loaded';
import {SelectSheet} from '../../components/overlays/SelectSheet';
import {Sheet} from '../../components/overlays/Sheet';
import {useTribe} from '../../hooks/useMe';
import {useRead} from '../../hooks/useRead';
import {rosterQuery} from '../../services/members.api';
import {memberOptions} from './memberOptions';

export type PickedMember = RosterEntry & {label: string};

interface Props {
  tribeId: string;
  title: string;
  offers: (member: RosterEntry) => boolean;
  /** `label` is the name, with the tag of a namesake. */
  onPick: (member: PickedMember) => unknown;
  onClose: () => void;
}

export function MemberPicker({
  tribeId,
  title,
  offers,
  onPick,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('members');
  const roster = useRead(rosterQuery(tribeId));
  const zone = useTribe(tribeId)?.timezone ?? 'UTC';
  const everyone = roster.data?.items ?? [];
  const members = new Map(
    everyone.filter(offers).map(member => [member.id, member]),
  );
  const options = memberOptions(everyone, zone).filter(({value}) =>
    members.has(value),
  );

  if (options.length === 0)
    return (
      <Sheet visible title={title} onClose={onClose}>
        <Loaded query={roster}>
          {() => (
            <EmptyState
              icon="account-group-outline"
              title={t('picker.empty')}
              message={t('picker.emptyHint')}
            />
          )}
        </Loaded>
      </Sheet>
    );
  return (
    <SelectSheet
      title={title}
      options={options}
      onClose={onClose}
      onSelect={chosen => {
        const member = members.get(chosen);
        const option = options.find(({value}) => value === chosen);
        if (member && option) onPick({...member, label: option.label});
      }}
    />
  );
}
