/** Calls the API over HTTP as one person. The short forms return the body and throw on a refusal. */
export function callerFor(serverUrl: string, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${serverUrl}/api${path}`, {
      method: method.toUpperCase(),
      body: isJson ? JSON.stringify(body) : (body as FormData),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    const answer = answersJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: answer };
  }

  const succeed = (method: string) => async (path: string, body?: unknown) => {
    const response = await send(method, path, body);
    if (response.status >= 400)
      throw new Error(`${method} ${path}: ${response.status} ${JSON.stringify(response.body)}`);
    return response.body;
  };

  return {
    token,
    send,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
    upload: async (content: Uint8Array): Promise<string> =>
      (await succeed('POST')('/files', fileForm(content))).fileKey,
  };
}

export function fileForm(content: Uint8Array | string, name = 'file') {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  return form;
}

export type Caller = ReturnType<typeof callerFor>;
