import {
  type IncomingMessage,
  request as createRequest,
  type ServerResponse,
} from 'node:http';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

/**
 * Forwards the preview's request to the `target` URL, without the browser's
 * Origin header. Any host but this computer gets no response, and times out.
 */
export function forwardUpload(
  request: IncomingMessage,
  response: ServerResponse,
): void {
  const { searchParams } = new URL(request.url ?? '', 'http://localhost');
  const target = URL.parse(searchParams.get('target') ?? '');
  if (!target || !LOOPBACK_HOSTS.includes(target.hostname)) {
    request.resume();
    return;
  }

  const headers = { ...request.headers };
  delete headers.origin;
  const upstreamRequest = createRequest(
    {
      host: '127.0.0.1',
      port: target.port,
      method: request.method,
      path: target.pathname + target.search,
      headers,
    },
    upstreamResponse => {
      response.statusCode = upstreamResponse.statusCode ?? 502;
      upstreamResponse.pipe(response);
    },
  );
  upstreamRequest.on('error', () => response.destroy());
  response.on('close', () => upstreamRequest.destroy());
  request.pipe(upstreamRequest);
}
