interface LoggedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** PostgreSQL's class of errors whose message quotes the value. */
const DATA_EXCEPTION = /^22\w{3}$/;

/** What the log keeps of an error. Its other fields, such as PostgreSQL's `detail`, can quote a row. */
export function loggedError(error: NodeJS.ErrnoException): LoggedError {
  const {name, code, message, stack = ''} = error;
  const quotesValue = DATA_EXCEPTION.test(code ?? '');
  return {
    type: name,
    code,
    message: quotesValue ? 'data exception' : message,
    stack: quotesValue ? stack.replace(message, '') : stack,
  };
}
