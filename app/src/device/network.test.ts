import NetInfo from '@react-native-community/netinfo';
import {setConnected, setNetInfoState} from '../../test/native/netInfo';
import {network} from './network';
import {serverUrl} from './serverUrl';

test('asks only our server, and takes any answer as a connection', async () => {
  const [settings] = NetInfo.configure.mock.lastCall;
  expect(settings.reachabilityUrl).toBe(`${serverUrl}/healthz`);
  expect(settings.useNativeReachability).toBe(false);
  expect(await settings.reachabilityTest({status: 503})).toBe(true);
});

test('tells each change once, and counts an unknown state as online', () => {
  const heard = [];
  const stop = network.subscribe(online => heard.push(online));
  setConnected(false);
  setNetInfoState({isConnected: true, isInternetReachable: null});
  setConnected(true);
  setNetInfoState({isConnected: true, isInternetReachable: false});
  stop();
  setConnected(true);
  expect(heard).toEqual([true, false, true, false]);
});
