import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {Banner} from '../../components/layout/Banner';
import {Loaded} from '../../components/layout/Loaded';
import {useConfirmedWrite} from '../../hooks/useConfirmedWrite';
import {useRead} from '../../hooks/useRead';
import {useWrite} from '../../hooks/useWrite';
import {endOffer, offerTribe, transfersQuery} from '../../services/leaving.api';
import {MemberPicker, type PickedMember} from '../members/MemberPicker';

function OfferButton({tribe}: {tribe: MyTribe}): ReactElement {
  const {t} = useTranslation('leaving');
  const [choosing, setChoosing] = useState(false);
  const offer = useConfirmedWrite(
    ({userId}: PickedMember) => offerTribe(tribe.id, userId),
    {
      question: ({label: name}) => ({
        title: t('transfer.question', {tribe: tribe.name, name}),
        message: t('transfer.hint'),
        confirmLabel: t('transfer.send'),
        destructive: false,
      }),
    },
  );

  return (
    <>
      <Button
        variant="outline"
        icon="swap-horizontal"
        label={t('transfer.action')}
        busy={offer.isPending}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <MemberPicker
          tribeId={tribe.id}
          title={t('transfer.choose')}
          offers={({role}) => role !== 'owner'}
          onPick={async member => {
            await offer.ask(member);
            setChoosing(false);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function TransferControls({tribe}: {tribe: MyTribe}): ReactElement {
  const {t} = useTranslation('leaving');
  const withdraw = useWrite(endOffer);

  return (
    <Loaded query={useRead(transfersQuery)} rows={1}>
      {({items}) => {
        const open = items.find(({tribeId}) => tribeId === tribe.id);
        if (!open) return <OfferButton tribe={tribe} />;
        return (
          <>
            <Banner
              icon="clock-outline"
              message={t('transfer.waiting', {name: open.recipientName})}
            />
            <Button
              variant="outline"
              label={t('transfer.withdraw')}
              busy={withdraw.isPending}
              onPress={() => withdraw.mutate(tribe.id)}
            />
          </>
        );
      }}
    </Loaded>
  );
}
