import type {Subscription} from '@group-fitness/domain/api/billing';
import {PLANS} from '@group-fitness/domain/plans';
import {localDate} from '@group-fitness/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/layout/Banner';
import {Card} from '../../../components/layout/Card';
import {Loaded} from '../../../components/layout/Loaded';
import {Screen} from '../../../components/layout/Screen';
import {storeAdapters} from '../../../device/billing';
import {useMe} from '../../../hooks/useMe';
import {useRead} from '../../../hooks/useRead';
import {billingQuery} from '../../../services/billing.api';
import {dateLabel} from '../../../utils/format';
import {useFrame} from '../../../widgets/frame/useFrame';
import {PlanCard} from './PlanCard';
import {Offer, RestoreButton} from './purchases';

const TINTS = {
  active: 'success',
  grace: 'warning',
  expired: 'neutral',
} as const;

export function PlanScreen(): ReactElement {
  const {t} = useTranslation('plans');
  const me = useMe();
  const query = useRead(billingQuery);
  const store = query.data?.stores.find(name => storeAdapters[name]);
  const billing = store && storeAdapters[store]?.(me.id);

  return (
    <Screen {...useFrame(t('title'))}>
      <Card
        title={t('yours', {plan: t(`names.${me.plan}`)})}
        subtitle={t('intro')}>
        {me.highestPlan !== me.plan && (
          <Banner
            tint="warning"
            message={t('lapsed', {plan: t(`names.${me.highestPlan}`)})}
          />
        )}
        <Loaded query={query} rows={1}>
          {({subscriptions: [latest]}) => (
            <>
              {latest && <SubscriptionBanner {...latest} />}
              {!billing && <Banner tint="info" message={t('noStore')} />}
            </>
          )}
        </Loaded>
      </Card>
      {PLANS.map((plan, rank) => (
        <PlanCard key={plan} plan={plan}>
          {billing && plan !== 'free' && rank > PLANS.indexOf(me.plan) && (
            <Offer billing={billing} plan={plan} />
          )}
        </PlanCard>
      ))}
      {billing && (
        <Card>
          <RestoreButton billing={billing} />
        </Card>
      )}
    </Screen>
  );
}

function SubscriptionBanner({
  plan,
  status,
  expiresAt,
}: Subscription): ReactElement {
  const {t} = useTranslation('plans');
  const date = dateLabel(
    localDate(Date.parse(expiresAt), useMe().homeZone),
    'date',
  );
  return (
    <Banner
      tint={TINTS[status]}
      message={t(`statuses.${status}`, {plan: t(`names.${plan}`), date})}
    />
  );
}
