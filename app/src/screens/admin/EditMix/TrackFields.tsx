import type {ArrayHelpers} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Stack} from '../../../components/basics/Stack';
import {IconButton} from '../../../components/controls/IconButton';
import {FieldPair} from '../../../components/form/FieldPair';
import {TextField} from '../../../components/form/TextField';
import {Divider} from '../../../components/layout/Divider';
import {SectionTitle} from '../../../components/layout/SectionTitle';

interface Props {
  index: number;
  count: number;
  list: ArrayHelpers;
}

export function TrackFields({index, count, list}: Props): ReactElement {
  const {t} = useTranslation('mixes');
  const place = {number: index + 1};
  const field = (key: 'title' | 'artist' | 'minutes'): ReactElement => (
    <TextField
      name={`rows.${index}.${key}`}
      kind={key === 'minutes' ? 'number' : 'text'}
      label={t(`trackFields.${key}`)}
      aria-label={t('trackField', {...place, field: t(`trackFields.${key}`)})}
    />
  );

  return (
    <Stack gap="xs">
      <Divider />
      <SectionTitle
        title={t('track', place)}
        action={
          <Stack row gap="xs">
            <IconButton
              icon="arrow-up"
              label={t('moveUp', place)}
              disabled={index === 0}
              onPress={() => list.swap(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('moveDown', place)}
              disabled={index === count - 1}
              onPress={() => list.swap(index, index + 1)}
            />
            <IconButton
              icon="trash-can-outline"
              color="danger"
              label={t('removeTrack', place)}
              onPress={() => list.remove(index)}
            />
          </Stack>
        }
      />
      {field('title')}
      <FieldPair>
        {field('artist')}
        {field('minutes')}
      </FieldPair>
    </Stack>
  );
}
