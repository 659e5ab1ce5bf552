import {showToast} from '../components/overlays/toast';
import {i18n} from '../core/i18n';
import {clipboard} from '../device/clipboard';
import {share} from '../device/share';

const copied = (): void => showToast(i18n.t('community:link.copied'));
const failed = (): void =>
  showToast(i18n.t('community:link.failed'), {kind: 'error'});

export function copyLink(url: string): Promise<void> {
  return clipboard.copy(url).then(copied, failed);
}

/** Opens the share sheet. A browser without one copies the link. */
export function shareLink(
  message: string | undefined,
  url: string,
): Promise<void> {
  return share.text({message, url}).then(outcome => {
    if (outcome === 'copied') copied();
  }, failed);
}
