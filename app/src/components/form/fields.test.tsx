import '../../../test/english';
import {render, screen, userEvent} from '@testing-library/react-native';
import {Formik} from 'formik';
import {object} from 'yup';
import {DOUBLE_TAP_MS} from '../../utils/doubleTap';
import {emailRule} from '../../utils/fieldRules';
import {pause} from '../../utils/turns';
import {DisciplineField} from './DisciplineField';
import {DisciplinesField} from './DisciplinesField';
import {SubmitButton} from './SubmitButton';
import {TextField} from './TextField';
import {TimeZoneField} from './TimeZoneField';

function renderForm(field, initialValues, schema = object()) {
  const saved = jest.fn();
  render(
    <Formik
      initialValues={initialValues}
      validationSchema={schema}
      onSubmit={async values => saved(values)}>
      <>
        {field}
        <SubmitButton label="Save" />
      </>
    </Formik>,
  );
  return saved;
}

const press = (role, name) => userEvent.press(screen.getByRole(role, {name}));
const type = (label, text) =>
  userEvent.type(screen.getByLabelText(label), text, {skipBlur: true});

test('bad input gets its error at the field, and stays there to be mended', async () => {
  const saved = renderForm(
    <TextField name="email" label="Email" kind="email" />,
    {email: ''},
    object({email: emailRule()}),
  );
  await type('Email', 'ana@example');
  expect(screen.queryByRole('alert')).toBeNull();

  await press('button', 'Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email/);
  expect(saved).not.toHaveBeenCalled();

  await type('Email', '.com');
  await pause(DOUBLE_TAP_MS);
  await press('button', 'Save');
  expect(saved).toHaveBeenCalledWith({email: 'ana@example.com'});
});

test('a typed discipline is saved even if it was never added, and never twice', async () => {
  const saved = renderForm(
    <DisciplinesField name="all" label="Disciplines" />,
    {all: []},
  );
  await press('checkbox', 'Yoga');
  await type('Another discipline', ' yoga');
  await press('button', 'Add discipline');
  await type('Another discipline', 'Dancehall ');
  await press('button', 'Save');
  expect(saved).toHaveBeenCalledWith({all: ['Yoga', 'Dancehall']});
});

test('a discipline that begins like a suggested one can be typed', async () => {
  const saved = renderForm(<DisciplineField name="one" label="Discipline" />, {
    one: 'Yoga',
  });
  await type('Another discipline', 'Dancehall');
  await press('button', 'Save');
  expect(saved).toHaveBeenCalledWith({one: 'Dancehall'});
});

test('a time zone is found whatever the case and accents', async () => {
  const saved = renderForm(<TimeZoneField name="zone" label="Time zone" />, {
    zone: 'Europe/Madrid',
  });
  await press('button', 'Time zone: Madrid');
  await userEvent.paste(screen.getByPlaceholderText('Search'), 'são PAULO');
  await press('radio', /Sao Paulo/);
  await press('button', 'Save');
  expect(saved).toHaveBeenCalledWith({zone: 'America/Sao_Paulo'});
});
