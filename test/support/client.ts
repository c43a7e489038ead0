export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, and text otherwise. */
  body: any;
}

/** Talks to a server over real HTTP, as one signed-in person or as nobody. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  /** The same person as seen through a proxy from another address. */
  from(address: string) {
    return new Client(this.url, this.token, { 'x-forwarded-for': address });
  }

  /** Resolves whatever the status. A string is sent as it stands, and a form as multipart. */
  async send(method: string, path: string, body?: unknown): Promise<Answer> {
    const isForm = body instanceof FormData;
    const response = await fetch(this.url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
        ...this.headers,
      },
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  /** The status, code and field of a refusal, as "422 INVALID amount". A success gives its status. */
  async outcome(method: string, path: string, body?: unknown) {
    return outcomeOf(await this.send(method, path, body));
  }

  get(path: string) {
    return this.succeed('GET', path);
  }

  post(path: string, body?: unknown) {
    return this.succeed('POST', path, body);
  }

  patch(path: string, body: unknown) {
    return this.succeed('PATCH', path, body);
  }

  delete(path: string) {
    return this.succeed('DELETE', path);
  }

  /** Every item of a list, page after page. */
  async all(path: string, limit = 1000): Promise<any[]> {
    const items = [];
    let cursor = '';
    do {
      const page = await this.get(
        `${path}${path.includes('?') ? '&' : '?'}limit=${limit}&cursor=${cursor}`,
      );
      items.push(...page.items);
      cursor = page.next_cursor;
    } while (cursor);
    return items;
  }

  private async succeed(method: string, path: string, body?: unknown): Promise<any> {
    const answer = await this.send(method, path, body);
    if (answer.status >= 300) {
      throw new Error(`${method} ${path} answered ${answer.status} ${JSON.stringify(answer.body)}`);
    }
    return answer.body;
  }
}

export function outcomeOf({ status, body }: Answer) {
  return status < 400 ? String(status) : [status, body.code, body.field].filter(Boolean).join(' ');
}
