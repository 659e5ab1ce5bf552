import {Platform} from 'react-native';
import {
  cleanSingle,
  openCamera,
  openPicker,
} from 'react-native-image-crop-picker';
import {photoPicker} from './photoPicker';

const onAndroid = Platform.OS === 'android';
const APP = 'file:///storage/Android/data/org.groupfitness.app';
const image = name => ({
  path: onAndroid ? `${APP}/files/Pictures/${name}` : `/tmp/${name}`,
  filename: `full-${name}`,
  mime: 'image/jpeg',
});
const removed = () => cleanSingle.mock.calls.flat();

beforeEach(() => jest.clearAllMocks());

test('a photo is shrunk, can be uploaded, and is removed on discard', async () => {
  const {path} = image('a.jpg');
  const uri = onAndroid ? path : `file://${path}`;
  openPicker.mockResolvedValue([image('a.jpg')]);
  const {
    photos: [photo],
  } = await photoPicker.fromLibrary(5);
  expect(openPicker.mock.lastCall[0]).toMatchObject({
    multiple: true,
    maxFiles: 5,
    compressImageMaxWidth: 1600,
    compressImageMaxHeight: 1600,
  });
  const form = {append: jest.fn()};
  photo.appendTo(form, 'photo');
  expect(form.append).toHaveBeenCalledWith('photo', {
    uri,
    type: 'image/jpeg',
    name: 'photo.jpg',
  });
  expect(photo.previewUri).toBe(uri);
  expect(removed()).not.toContain(path);
  await photo.discard();
  expect(removed()).toContain(path);
});

test("Android's full-size copies go at once", async () => {
  openCamera.mockResolvedValue(image('a.jpg'));
  await photoPicker.fromCamera();
  expect(removed()).toEqual(
    onAndroid
      ? [`${APP}/files/Pictures/full-a.jpg`, `${APP}/cache/temp/full-a.jpg`]
      : [],
  );
});

test('photos past the limit are dropped and removed', async () => {
  openPicker.mockResolvedValue(['a.jpg', 'b.jpg', 'c.jpg'].map(image));
  expect((await photoPicker.fromLibrary(2)).photos).toHaveLength(2);
  expect(removed()).toContain(image('c.jpg').path);
});

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
  ['E_NO_CAMERA_PERMISSION', 'denied'],
  ['E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR', 'failed'],
])('%s is %s', async (code, status) => {
  openCamera.mockRejectedValue(Object.assign(new Error(), {code}));
  expect(await photoPicker.fromCamera()).toEqual({status});
});
