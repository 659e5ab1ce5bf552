import type {RosterEntry} from '@group-fitness/domain/api/members';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/layout/EmptyState';
import {Loaded} from '../../components/layout/Loaded';
import {SelectSheet} from '../../components/overlays/SelectSheet';
import {Sheet} from '../../components/overlays/Sheet';
import {useRead} from '../../hooks/useRead';
import {rosterQuery} from '../../services/members.api';

interface Props {
  tribeId: string;
  title: string;
  offers: (member: RosterEntry) => boolean;
  onPick: (member: RosterEntry) => unknown;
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
  const members = roster.data?.items.filter(offers) ?? [];

  if (members.length === 0)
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
      options={members.map(({id, name}) => ({value: id, label: name}))}
      onClose={onClose}
      onSelect={chosen => {
        const member = members.find(({id}) => id === chosen);
        if (member) onPick(member);
      }}
    />
  );
}
