import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/controls/Button';
import {ButtonRow} from '../../../components/controls/ButtonRow';
import type {PickedPhoto} from '../../../device/photoPicker';
import {usePhotoPicker} from '../../../widgets/photos/usePhotoPicker';

interface Props {
  /** How many more the class can take. */
  slotsLeft: number;
  disabled: boolean;
  onPicked: (photos: PickedPhoto[]) => void;
}

export function PickButtons({
  slotsLeft,
  disabled,
  onPicked,
}: Props): ReactElement {
  const {t} = useTranslation('photos');
  const {pick, picking, problem} = usePhotoPicker(slotsLeft, onPicked);

  return (
    <>
      {problem}
      <ButtonRow>
        {(['library', 'camera'] as const).map(source => (
          <Button
            key={source}
            variant="outline"
            icon={source === 'library' ? 'image-multiple' : 'camera'}
            label={t(`post.${source}`)}
            busy={picking === source}
            disabled={disabled || slotsLeft <= 0}
            onPress={() => pick(source)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
