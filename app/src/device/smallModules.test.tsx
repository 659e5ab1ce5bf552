import NativeClipboard from '@react-native-clipboard/clipboard';
import {act, render, renderHook, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {hide} from 'react-native-bootsplash';
import {uses24HourClock as phoneUses24Hours} from 'react-native-localize';
import {openSettings as openPage} from 'react-native-permissions';
import {validate} from 'uuid';
import {clipboard} from './clipboard';
import {uses24HourClock} from './clockFormat';
import {useEnlarged, useFontScale} from './fontScale';
import {KeyboardRoot, KeyboardScrollView} from './keyboard';
import {memoryImage} from './memoryImage';
import {newId} from './newId';
import {openSettings} from './openSettings';
import {withSendingLock} from './sendingLock';
import {splash} from './splash';

test('clipboard copies', async () => {
  await clipboard.copy('K7M2QX');
  expect(NativeClipboard.setString).toHaveBeenCalledWith('K7M2QX');
});

test("the clock's format follows the phone's setting as it changes", () => {
  expect(uses24HourClock()).toBe(true);
  phoneUses24Hours.mockReturnValueOnce(false);
  expect(uses24HourClock()).toBe(false);
});

test("the font scale follows the phone's setting, and text is not enlarged twice", () => {
  const {result} = renderHook(() => [
    useFontScale(),
    useEnlarged({fontSize: 14}, 2),
  ]);
  act(() =>
    Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1.35}}),
  );
  expect(result.current).toEqual([1.35, undefined]);
});

test('a second sender waits for the first, even if that one fails', async () => {
  const order = [];
  const first = withSendingLock(async () => {
    await new Promise(setImmediate);
    order.push('first');
    throw new Error('offline');
  });
  const second = withSendingLock(async () => order.push('second'));
  await expect(first).rejects.toThrow('offline');
  await second;
  expect(order).toEqual(['first', 'second']);
});

test('memoryImage holds the bytes in the uri itself', () => {
  const {uri} = memoryImage(Uint8Array.of(255, 216, 255).buffer, 'image/jpeg');
  expect(uri).toBe('data:image/jpeg;base64,/9j/');
});

test('newId makes a fresh UUID each time', () => {
  expect(validate(newId())).toBe(true);
  expect(newId()).not.toBe(newId());
});

test("openSettings opens the app's page, or its notifications", async () => {
  await openSettings();
  await openSettings('notifications');
  expect(openPage.mock.calls).toEqual([['application'], ['notifications']]);
});

test('splash fades out', async () => {
  await splash.hide();
  expect(hide).toHaveBeenCalledWith({fade: true});
});

test('a form takes the first tap on a button while the keyboard is open', () => {
  render(
    <KeyboardRoot>
      <KeyboardScrollView testID="form" />
    </KeyboardRoot>,
  );
  expect(screen.getByTestId('form')).toHaveProp(
    'keyboardShouldPersistTaps',
    'handled',
  );
});
