import type {Notice} from '@group-fitness/domain/api/notices';
import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/overlays/toast';
import {useSignedIn} from '../../core/signedIn';
import {localPush} from '../../services/push/localPush';
import {noticeText} from '../../widgets/notices/noticeText';
import {useOpenNotice} from '../../widgets/notices/useOpenNotice';

/** Shows notices as they arrive. Several at once make one toast, which opens the inbox. */
export function NoticeToasts(): ReactNode {
  const {t} = useTranslation('inbox');
  const navigation = useNavigation();
  const open = useOpenNotice();
  const token = useSignedIn(state => state.account?.token);

  useEffect(() => {
    const arrived: Notice[] = [];
    const show = (): void => {
      const total = arrived.length;
      const latest = arrived.splice(0).pop();
      if (!latest) return;

      const title = noticeText(latest, 'title');
      if (total === 1) {
        showToast(title, {
          kind: 'info',
          detail: noticeText(latest, 'body'),
          onPress: () => open(latest),
        });
      } else {
        showToast(t('several', {total}), {
          kind: 'info',
          detail: title,
          onPress: () => navigation.navigate('Inbox'),
        });
      }
    };
    return localPush.onMessage(notice => {
      arrived.push(notice);
      void Promise.resolve().then(show);
    });
  }, [navigation, open, t]);

  useEffect(() => {
    if (token) localPush.register(token);
  }, [token]);

  return null;
}
