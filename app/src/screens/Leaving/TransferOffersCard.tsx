import type {Transfer} from '@group-fitness/domain/api/leaving';
import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {showToast} from '../../components/toast';
import {useConfirmedWrite} from '../../hooks/useConfirmedWrite';
import {useMe} from '../../hooks/useMe';
import {useWrite} from '../../hooks/useWrite';
import {
  acceptTribe,
  endOffer,
  TRANSFER_READS,
  transfersQuery,
} from '../../services/leaving.api';

function Offer({
  offer: {tribeId, tribeName: tribe, ownerName: name},
}: {
  offer: Transfer;
}): ReactElement {
  const {t} = useTranslation(['leaving', 'plans']);
  const plan = t(`plans:names.${useMe().plan}`);
  const navigation = useNavigation();
  const [noRoom, setNoRoom] = useState(false);
  const decline = useWrite(endOffer, {stale: TRANSFER_READS});
  const accept = useConfirmedWrite(acceptTribe, {
    question: {
      title: t('transfer.acceptQuestion', {tribe}),
      message: t('transfer.acceptHint', {name, plan}),
      confirmLabel: t('transfer.acceptConfirm'),
      destructive: false,
    },
    stale: TRANSFER_READS,
    onSuccess: () => showToast(t('transfer.accepted', {tribe})),
    onRefusal: {plan_required: () => setNoRoom(true)},
  });

  return (
    <Card
      title={t('transfer.offered', {name, tribe})}
      subtitle={t('transfer.offeredHint')}>
      {noRoom && (
        <Banner
          tint="warning"
          message={t('transfer.noRoom')}
          action={{
            label: t('transfer.seePlans'),
            onPress: () => navigation.navigate('Plan'),
          }}
        />
      )}
      <ButtonRow>
        <Button
          variant="outline"
          label={t('transfer.decline')}
          busy={decline.isPending}
          onPress={() => decline.mutate(tribeId)}
        />
        <Button
          label={t('transfer.accept')}
          busy={accept.isPending}
          onPress={() => accept.ask(tribeId)}
        />
      </ButtonRow>
    </Card>
  );
}

export function TransferOffersCard(): ReactNode {
  const {data} = useQuery(transfersQuery);
  return data?.items
    .filter(({toMe}) => toMe)
    .map(offer => <Offer key={offer.tribeId} offer={offer} />);
}
