import type {Mix} from '@group-fitness/domain/api/mixes';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconDisc} from '../../components/basics/IconDisc';
import {Stack} from '../../components/basics/Stack';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/controls/Button';
import {ButtonRow} from '../../components/controls/ButtonRow';
import {ListRow} from '../../components/layout/ListRow';
import {openLink} from '../../hooks/openLink';
import {shareLink} from '../../hooks/shareLink';
import {dotted} from '../../utils/format';
import {space} from '../../utils/sizes';

const TRACKS_AT_FIRST = 4;

interface Props {
  mix: Mix;
  /** The tribe's name, in a list that mixes tribes. */
  source?: string;
}

export function Playlist({
  mix: {title, tracks, playlistUrl},
  source,
}: Props): ReactElement {
  const {t} = useTranslation('mixes');
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? tracks : tracks.slice(0, TRACKS_AT_FIRST);
  const minutes = tracks.reduce((sum, track) => sum + track.minutes, 0);

  return (
    <Stack gap="sm">
      <ListRow
        leading={<IconDisc icon="playlist-music" tint="success" />}
        title={title}
        subtitle={
          tracks.length > 0
            ? dotted(
                source,
                t('tracks', {count: tracks.length}),
                t('minutes', {minutes}),
              )
            : source
        }
      />
      {shown.map((track, index) => (
        <View key={index} accessible style={styles.track}>
          <View style={styles.words}>
            <Text>
              {t('numbered', {number: index + 1, title: track.title})}
            </Text>
            {!!track.artist && <Text variant="caption">{track.artist}</Text>}
          </View>
          <Text variant="caption">
            {t('minutes', {minutes: track.minutes})}
          </Text>
        </View>
      ))}
      {shown.length < tracks.length && (
        <Button
          size="small"
          variant="text"
          label={t('showAll')}
          onPress={() => setExpanded(true)}
        />
      )}
      {playlistUrl !== null && (
        <ButtonRow>
          <Button
            size="small"
            variant="outline"
            label={t('open')}
            onPress={() => openLink(playlistUrl, t('cannotOpen'))}
          />
          <Button
            size="small"
            variant="outline"
            label={t('shareLink')}
            onPress={() => shareLink(title, playlistUrl)}
          />
        </ButtonRow>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', alignItems: 'baseline', gap: space.md},
  words: {flex: 1},
});
