export interface ErrorSpec {
  status: number;
  /** The API's `message`, and the app's English for the code. */
  message: string;
}

/** `{{name}}` stands for one of the notice's params. */
export interface NoticeSpec {
  title: string;
  body: string;
  /** Where a tap on it leads. */
  opens: 'today' | 'progress' | 'tribe' | 'profile' | 'admin';
  /** Also sent by mail, to a confirmed address. */
  mail?: true;
}

export interface Messages {
  errors: Record<string, ErrorSpec>;
  notices: Record<string, NoticeSpec>;
}
