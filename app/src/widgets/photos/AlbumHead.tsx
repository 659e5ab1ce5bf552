import type {Album} from '@group-fitness/domain/api/photos';
import {localDate} from '@group-fitness/domain/time';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/basics/Icon';
import {Stack} from '../../components/basics/Stack';
import {Text} from '../../components/basics/Text';
import {times} from '../../components/basics/times';
import {useNow} from '../../hooks/useNow';
import {dayLabel, dotted} from '../../utils/format';
import {space} from '../../utils/sizes';
import {dateOf} from '../classes/agenda';

interface Props {
  album: Pick<Album, 'discipline' | 'startsAt' | 'timezone' | 'audience'>;
  children?: ReactNode;
}

/** Names the class, and says who sees its photos. */
export function AlbumHead({
  album: {discipline, startsAt, timezone, audience},
  children,
}: Props): ReactElement {
  const {t} = useTranslation('photos');
  const day = dayLabel(
    dateOf({startsAt, timezone}),
    localDate(useNow(), timezone),
  );

  return (
    <Stack row gap="sm">
      <View style={styles.words}>
        <Text variant="label" role="heading" aria-level={2}>
          {discipline}
        </Text>
        <Text variant="caption">
          {dotted(day, times.time(startsAt, timezone))}
        </Text>
        <View style={styles.audience}>
          <Icon name="lock" size={14} />
          <Text variant="caption" style={styles.sentence}>
            {t('audience', {count: audience})}
          </Text>
        </View>
      </View>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 150},
  audience: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  sentence: {flexShrink: 1},
});
