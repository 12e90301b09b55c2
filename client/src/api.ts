import { type Problem, PROBLEM_CONTENT_TYPE, Refusal } from '@coached/domain/contract/problem';
import {
  ACCOUNT_HEADER,
  API_VERSION,
  hasBody,
  pathFields,
  type Route,
  VERSION_HEADER,
} from '@coached/domain/contract/route';

const TIMEOUT_MS = 30_000;

/** The server could not be reached, or something in between answered in its place. */
export class NoAnswer extends Error {
  readonly status: number | undefined;

  constructor(status: number | undefined, cause?: unknown) {
    super('The server did not answer', { cause });
    this.status = status;
  }
}

export interface Api {
  /** Rejects with a Refusal or a NoAnswer. */
  call<Input extends object, Output>(
    route: Route<Input, Output, unknown>,
    input: NoInfer<Input>,
  ): Promise<Output>;
}

export interface Connection {
  serverUrl: string;
  fetch(url: string, request: RequestInit): Promise<Response>;
  /** Left out before signing in. A browser has no token: its cookie goes by itself. */
  account?: { userId: string; token?: string };
}

export function accountHeaders({ account }: Connection): Record<string, string> {
  return {
    ...(account && { [ACCOUNT_HEADER]: account.userId }),
    ...(account?.token && { authorization: `Bearer ${account.token}` }),
  };
}

function encode(
  route: Pick<Route, 'method' | 'path'>,
  input: object,
): { path: string; body?: string } {
  let path: string = route.path;
  const rest: [string, string][] = [];
  for (const [field, value] of Object.entries(input)) {
    if (pathFields(route).includes(field))
      path = path.replace(`:${field}`, encodeURIComponent(value));
    else if (value !== undefined) rest.push([field, value]);
  }
  if (hasBody(route)) return { path, body: JSON.stringify(Object.fromEntries(rest)) };
  return { path: rest.length > 0 ? `${path}?${new URLSearchParams(rest)}` : path };
}

/** What the server answered to a request. It rejects with a Refusal or a NoAnswer. */
export async function answerTo<Output>(request: Promise<Response>): Promise<Output> {
  const response = await request.catch((cause: unknown) => {
    throw new NoAnswer(undefined, cause);
  });
  const isProblem = response.headers.get('content-type')?.startsWith(PROBLEM_CONTENT_TYPE);
  if (!response.ok && !isProblem) throw new NoAnswer(response.status);
  const body: Output & Problem = await response.json().catch((cause: unknown) => {
    throw new NoAnswer(response.status, cause);
  });
  if (response.ok) return body;
  const { status, code, message, field } = body;
  throw new Refusal({ status, code, message, field });
}

export function createApi(connection: Connection): Api {
  return {
    async call(route, input) {
      const { path, body } = encode(route, input);
      const request = connection.fetch(connection.serverUrl + path, {
        method: route.method,
        headers: {
          ...accountHeaders(connection),
          [VERSION_HEADER]: String(API_VERSION),
          ...(body && { 'content-type': 'application/json' }),
        },
        body,
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      return answerTo(request);
    },
  };
}
