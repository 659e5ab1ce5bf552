import {
  FEATURE_PLANS,
  MEMBER_LIMITS,
  type Feature,
  type Plan,
} from '@group-fitness/domain/plans';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/basics/Badge';
import {Icon} from '../../../components/basics/Icon';
import {Stack} from '../../../components/basics/Stack';
import {Text} from '../../../components/basics/Text';
import {Card} from '../../../components/layout/Card';
import {useMe} from '../../../hooks/useMe';
import {space} from '../../../utils/sizes';

const BASICS = ['tribe', 'classes', 'progress', 'extras'] as const;
const FEATURES = Object.keys(FEATURE_PLANS) as Feature[];

interface Props {
  plan: Plan;
  children?: ReactNode;
}

export function PlanCard({plan, children}: Props): ReactElement {
  const {t} = useTranslation('plans');
  const isMine = useMe().plan === plan;
  const lines = [
    ...(plan === 'free' ? BASICS.map(key => t(`basics.${key}`)) : []),
    ...FEATURES.filter(key => FEATURE_PLANS[key] === plan).map(key =>
      t(`features.${key}`),
    ),
    t('members', {limit: MEMBER_LIMITS[plan]}),
  ];

  return (
    <Card
      title={t(`names.${plan}`)}
      subtitle={t(`leads.${plan}`)}
      action={isMine && <Badge tint="success" label={t('current')} />}>
      <Stack gap="sm">
        {lines.map(line => (
          <View key={line} style={styles.line}>
            <Icon name="check-circle" size={20} color="success" />
            <Text style={styles.text}>{line}</Text>
          </View>
        ))}
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: space.sm},
  text: {flex: 1},
});
