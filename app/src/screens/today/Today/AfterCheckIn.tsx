import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {canUndo, REACTIONS, type Reaction} from '@group-fitness/domain/checkIn';
import {classTimes} from '@group-fitness/domain/schedule';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Stack} from '../../../components/basics/Stack';
import {Text} from '../../../components/basics/Text';
import {times} from '../../../components/basics/times';
import {Button} from '../../../components/controls/Button';
import {Touchable} from '../../../components/controls/Touchable';
import {showToast} from '../../../components/overlays/toast';
import {useNow} from '../../../hooks/useNow';
import {followWrite} from '../../../hooks/writeOutcome';
import {undoCheckIn, type MyCheckIn} from '../../../services/checkIns';
import {enqueue} from '../../../services/queue/queue';
import {themedStyles} from '../../../utils/colors';
import {fonts} from '../../../utils/fonts';
import {radius, scaled, space} from '../../../utils/sizes';

/** The emoji row, where the tap stands, and Undo. */
export function AfterCheckIn({
  session,
  mine,
}: {
  session: ClassSession;
  mine: MyCheckIn;
}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation('today');
  const {id: classId, discipline, timezone} = session;
  const now = useNow();
  const react = (emoji: Reaction): Promise<void> =>
    followWrite(enqueue('reaction', {classId, emoji}));
  const undo = (): Promise<void> =>
    followWrite(undoCheckIn(classId, mine.id), {
      onSuccess: () => showToast(t('undone')),
    });

  return (
    <Stack gap="sm">
      <Text variant="label" centered>
        {t('howWasIt')}
      </Text>
      <View role="radiogroup" aria-label={t('howWasIt')} style={styles.row}>
        {REACTIONS.map(emoji => (
          <Touchable
            key={emoji}
            role="radio"
            aria-label={t(`reactions.${emoji}`)}
            aria-checked={emoji === mine.reaction}
            onPress={() => react(emoji)}
            style={[styles.emoji, emoji === mine.reaction && styles.chosen]}>
            <Text
              variant="title"
              maxFontSizeMultiplier={1.3}
              style={styles.face}>
              {emoji}
            </Text>
          </Touchable>
        ))}
      </View>
      <View style={[styles.row, styles.status]}>
        <Text variant="caption" role="status" centered>
          {mine.waiting
            ? t('savedHint')
            : t('checkedInHint', {time: times.time(mine.at, timezone)})}
        </Text>
        {canUndo(mine, classTimes(session), now, now) && (
          <Button
            variant="text"
            label={t('undo')}
            aria-label={t('undoOf', {discipline})}
            onPress={undo}
          />
        )}
      </View>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  status: {flexWrap: 'wrap', gap: 0},
  emoji: {
    alignItems: 'center',
    justifyContent: 'center',
    width: scaled(52),
    flexShrink: 1,
    aspectRatio: 1,
    borderWidth: 2,
    borderColor: colors.tile,
    borderRadius: radius.pill,
    backgroundColor: colors.tile,
  },
  face: {fontFamily: fonts.emoji},
  chosen: {borderColor: colors.action, backgroundColor: colors.actionSoft},
}));
