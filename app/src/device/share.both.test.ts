import {Platform} from 'react-native';
import {open} from 'react-native-share';
import {share} from './share';

test('a message and its link go as one text', async () => {
  expect(await share.text({message: 'Join us', url: 'https://a.test'})).toBe(
    'shared',
  );
  expect(open.mock.lastCall[0].message).toBe('Join us\nhttps://a.test');
});

test('closing the sheet is not an error', async () => {
  open.mockResolvedValueOnce({success: false, dismissedAction: true});
  expect(await share.text({message: 'Join us'})).toBe('cancelled');
  expect(open.mock.lastCall[0].failOnCancel).toBe(false);
});

test('a file keeps its bytes and gets its extension once', async () => {
  const bytes = new TextEncoder().encode('José,1').buffer;
  await share.file({name: 'attendance.csv', mimeType: 'text/csv', bytes});
  expect(open.mock.lastCall[0]).toMatchObject({
    url: `data:text/csv;base64,${Buffer.from('José,1').toString('base64')}`,
    filename: Platform.OS === 'android' ? 'attendance' : 'attendance.csv',
    useInternalStorage: true,
  });
});
