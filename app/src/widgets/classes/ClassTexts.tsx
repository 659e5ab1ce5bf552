import type {ClassSession} from '@group-fitness/domain/api/schedule';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {space} from '../../utils/sizes';

const ICONS = {
  cancelReason: 'calendar-remove-outline',
  teacher: 'account-outline',
  address: 'map-marker-outline',
  note: 'note-text-outline',
} as const;

/** Whichever of its optional texts a class has. */
export function ClassTexts({session}: {session: ClassSession}): ReactElement {
  const {t} = useTranslation('schedule');
  const fields = Object.keys(ICONS) as (keyof typeof ICONS)[];
  return (
    <>
      {fields
        .filter(field => session[field])
        .map(field => (
          <View key={field} style={styles.line}>
            <Icon name={ICONS[field]} size={20} />
            <View style={styles.words}>
              <Text variant="caption">{t(`fields.${field}`)}</Text>
              <Text selectable>{session[field]}</Text>
            </View>
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1},
});
