import {ESLint} from 'eslint';
import ts from 'typescript-eslint';
import {expect, test} from 'vitest';

// The project's own configuration, without the rules that need a minute of type checking.
const eslint = new ESLint({overrideConfig: ts.configs.disableTypeChecked});

async function brokenRules(filePath, code) {
  const [{messages}] = await eslint.lintText(code, {filePath});
  return messages.map(({ruleId}) => ruleId);
}

test.for([
  [
    'server/src/features/booking/new.ts',
    '../schedule/series',
    '../classes/views',
  ],
  ['server/src/platform/database/new.ts', '../live/hub', '../refusal'],
  [
    'app/src/screens/today/Class/new.ts',
    '../Today/NoClasses',
    '../../../widgets/classes/agenda',
  ],
  [
    'app/src/screens/admin/TribeAdmin/fees/new.ts',
    '../members/MembersTab',
    './FeesTab',
  ],
  ['app/src/widgets/classes/new.ts', '../roll/rollLines', '../frame/useFrame'],
  ['app/src/components/controls/new.ts', '../layout/Card', '../basics/Text'],
])('%s may not import %s', async ([file, upwards, downwards]) => {
  expect(await brokenRules(file, `import '${upwards}';`)).toEqual([
    'import-x/no-restricted-paths',
  ]);
  expect(await brokenRules(file, `import '${downwards}';`)).toEqual([]);
});

test('bookings have one writer', async () => {
  const write = "globalThis.db.deleteFrom('bookings');";
  expect(
    await brokenRules('server/src/features/schedule/new.ts', write),
  ).toEqual(['no-restricted-syntax']);
});
