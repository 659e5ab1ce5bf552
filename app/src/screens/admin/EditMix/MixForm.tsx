import type {MixInput} from '@group-fitness/domain/api/mixes';
import {isPlaylistLink, mixLimits} from '@group-fitness/domain/mixes';
import {useNavigation} from '@react-navigation/native';
import {FieldArray, Formik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {array, object} from 'yup';
import {Button} from '../../../components/controls/Button';
import {AskBeforeDiscarding} from '../../../components/form/AskBeforeDiscarding';
import {FormError} from '../../../components/form/FormError';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {TextField} from '../../../components/form/TextField';
import {Card} from '../../../components/layout/Card';
import {showToast} from '../../../components/overlays/toast';
import {submitWith} from '../../../hooks/submitWith';
import {useEdits} from '../../../hooks/useEdits';
import {textRule, wholeNumberRule} from '../../../utils/fieldRules';
import {TrackFields} from './TrackFields';

interface Values {
  title: string;
  playlistUrl: string;
  /** Not named `tracks`, so that the server's word on the list shows under the form. */
  rows: {title: string; artist: string; minutes: string}[];
}

const trackRule = object({
  title: textRule(mixLimits.title),
  artist: textRule(mixLimits.artist),
  minutes: wholeNumberRule(mixLimits.minutes),
});

const toValues = ({title, playlistUrl, tracks}: MixInput): Values => ({
  title,
  playlistUrl: playlistUrl ?? '',
  rows: tracks.map(track => ({...track, minutes: String(track.minutes)})),
});

const toMix = ({title, playlistUrl, rows}: Values): MixInput => ({
  title,
  playlistUrl: playlistUrl.trim() || null,
  tracks: rows.map(track => ({...track, minutes: Number(track.minutes)})),
});

export function MixForm({
  initial,
  save,
}: {
  initial: MixInput;
  save: (mix: MixInput, changes: Partial<MixInput>) => Promise<unknown>;
}): ReactElement {
  const {t} = useTranslation('mixes');
  const navigation = useNavigation();
  const [opened, changesIn] = useEdits(toMix(toValues(initial)));
  const rules = object({
    title: textRule(mixLimits.title),
    playlistUrl: textRule(mixLimits.link).test(
      'link',
      t('badLink'),
      (typed = '') => !typed.trim() || isPlaylistLink(typed.trim()),
    ),
    rows: array(trackRule),
  });

  return (
    <Formik
      initialValues={toValues(opened)}
      validationSchema={rules}
      onSubmit={submitWith(
        (values: Values) => save(toMix(values), changesIn(toMix(values))),
        {
          onSuccess() {
            showToast(t('saved'));
            navigation.goBack();
          },
        },
      )}>
      {({values: {rows}}) => (
        <Card>
          <TextField name="title" label={t('title')} />
          <TextField
            name="playlistUrl"
            kind="url"
            label={t('link')}
            hint={t('linkHint')}
          />
          <FieldArray name="rows">
            {list => (
              <>
                {rows.map((_, index) => (
                  <TrackFields
                    key={index}
                    index={index}
                    count={rows.length}
                    list={list}
                  />
                ))}
                {rows.length < mixLimits.tracks.max && (
                  <Button
                    variant="outline"
                    icon="plus"
                    label={t('addTrack')}
                    onPress={() =>
                      list.push({title: '', artist: '', minutes: '4'})
                    }
                  />
                )}
              </>
            )}
          </FieldArray>
          <AskBeforeDiscarding />
          <FormError />
          <SubmitButton label={t('save')} />
        </Card>
      )}
    </Formik>
  );
}
