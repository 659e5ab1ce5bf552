export interface ErrorSpec {
  status: number;
  /** The API's `message`, and the app's English for the code. */
  message: string;
}

/** What a notice's `subject` names. An album goes by its class's id, and an offer by its tribe's. */
export type Subject =
  | 'class'
  | 'poll'
  | 'album'
  | 'reportedPhoto'
  | 'offer'
  | 'message'
  | 'request'
  | 'month';

/** `{{name}}` stands for one of the notice's params. */
export interface NoticeSpec {
  title: string;
  body: string;
  /** Where a tap on it leads. */
  opens: Subject | 'today' | 'tribe' | 'profile';
  /** Also sent by mail, to a confirmed address. */
  mail?: true;
}

export interface Messages {
  errors: Record<string, ErrorSpec>;
  notices: Record<string, NoticeSpec>;
}

export type Blanks<Text> =
  Text extends `${string}{{${infer Name}}}${infer Rest}`
    ? Name | Blanks<Rest>
    : never;

const BLANK = /{{(\w+)}}/g;

export function blanksIn(text: string): string[] {
  return Array.from(text.matchAll(BLANK), ([, name = '']) => name);
}

export function fill(
  text: string,
  values: Record<string, string | number> = {},
): string {
  return text.replace(BLANK, (_blank, name: string) =>
    String(values[name] ?? ''),
  );
}
