import {Platform} from 'react-native';
import ShareSheet, {type ShareOptions} from 'react-native-share';
import {dataUri} from './dataUri';

/**
 * A browser without a share sheet copies text and saves files: say so. Say
 * nothing for the other two, which Android cannot reliably tell apart.
 */
export type ShareOutcome = 'shared' | 'cancelled' | 'copied' | 'saved';

interface SharedFile {
  /** With its extension, such as attendance.csv. */
  name: string;
  /** Without parameters, such as text/csv. */
  mimeType: string;
  bytes: ArrayBuffer;
}

export interface Share {
  text: (content: {message?: string; url?: string}) => Promise<ShareOutcome>;
  image: (image: SharedFile) => Promise<ShareOutcome>;
  /** A browser always saves it. */
  file: (file: SharedFile) => Promise<ShareOutcome>;
}

async function open(options: ShareOptions): Promise<ShareOutcome> {
  const {success} = await ShareSheet.open({...options, failOnCancel: false});
  return success ? 'shared' : 'cancelled';
}

const shareFile = ({
  name,
  mimeType,
  bytes,
}: SharedFile): Promise<ShareOutcome> =>
  open({
    url: dataUri(bytes, mimeType),
    type: mimeType,
    // Android adds the extension of the type by itself.
    filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
    useInternalStorage: true,
  });

export const share: Share = {
  // As one text, since some apps take only the message or only the link.
  text: ({message, url}) =>
    open({message: [message, url].filter(Boolean).join('\n')}),
  image: shareFile,
  file: shareFile,
};
