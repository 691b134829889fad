const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

const byMethod = (call) =>
  Object.fromEntries(
    METHODS.map((method) => [method, (path, body) => call(method.toUpperCase(), path, body)]),
  );

function encoded(body) {
  if (body === undefined || body instanceof FormData) return { body };
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return { body: text, headers: { 'Content-Type': 'application/json' } };
}

/**
 * Calls the API as one person. `get`, `post` and the rest give the data, or throw on a refusal.
 * Their twins under `attempt` give `{ status, headers, data, error }` either way.
 */
export function apiCaller(serverUrl, token, extraHeaders) {
  async function send(method, path, input) {
    const { body, headers } = encoded(input);
    const response = await fetch(`${serverUrl}/api${path}`, {
      method,
      body,
      headers: { ...headers, ...extraHeaders, ...(token && { Authorization: `Bearer ${token}` }) },
    });
    // An export is a bare file.
    const answer = response.headers.has('content-disposition')
      ? { success: true, data: Buffer.from(await response.arrayBuffer()) }
      : await response.json();
    return { status: response.status, headers: response.headers, ...answer };
  }

  async function dataOf(method, path, body) {
    const { status, data, error } = await send(method, path, body);
    if (error) throw new Error(`${method} ${path} gave ${status} ${error.code}: ${error.message}`);
    return data;
  }

  return { ...byMethod(dataOf), attempt: byMethod(send) };
}
