import {clipboard} from './clipboard';
import type {Share, ShareOutcome} from './share';

/** Null when there is no share sheet, or it refuses this content. */
async function openSheet(data: ShareData): Promise<ShareOutcome | null> {
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    return (error as Error).name === 'AbortError' ? 'cancelled' : null;
  }
}

function save(file: File): ShareOutcome {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
  return 'saved';
}

export const share: Share = {
  async text({message, url}) {
    const outcome = await openSheet({text: message, url});
    if (!outcome) {
      await clipboard.copy([message, url].filter(Boolean).join('\n'));
    }
    return outcome ?? 'copied';
  },
  async image({name, mimeType, bytes}) {
    const file = new File([bytes], name, {type: mimeType});
    return (await openSheet({files: [file]})) ?? save(file);
  },
  file: ({name, mimeType, bytes}) =>
    Promise.resolve(save(new File([bytes], name, {type: mimeType}))),
};
