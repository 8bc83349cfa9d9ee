/** Calls a running server over real HTTP. A `FormData` body goes as multipart, anything else as JSON. */
export const httpClient = (url: string, token?: string) => {
  const send = async (method: string, path: string, body?: unknown) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {...(token && {authorization: `Bearer ${token}`}), ...(isJson && {'content-type': 'application/json'})},
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const json = response.headers.get('content-type')?.includes('json') && bytes.length > 0 ? JSON.parse(bytes.toString()) : undefined;
    return {status: response.status, headers: response.headers, body: json, bytes};
  };
  return {
    token,
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body?: unknown) => send('POST', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    delete: (path: string) => send('DELETE', path),
    upload: (path: string, fields: Record<string, string>, file: Buffer) => {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.set(name, value);
      form.set('file', new Blob([file], {type: 'image/jpeg'}), 'photo.jpg');
      return send('POST', path, form);
    },
  };
};
export type HttpClient = ReturnType<typeof httpClient>;
