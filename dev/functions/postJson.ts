import type { Dispatcher } from 'undici';

interface JsonRequest {
  origin: string;
  path: string;
  body: object;
  signal: AbortSignal;
}

interface TextResponse {
  status: number;
  text: string;
}

const JSON_HEADERS = { 'content-type': 'application/json' };

/** Uses `dispatch`, because the response streams of `request` are costly at 5,000 concurrent calls. */
export const postJson = (
  dispatcher: Dispatcher,
  { origin, path, body, signal }: JsonRequest,
): Promise<TextResponse> =>
  new Promise((resolve, reject) => {
    const chunks: Buffer[] = [];
    let status = 0;
    dispatcher.dispatch(
      { method: 'POST', origin, path, headers: JSON_HEADERS, body: JSON.stringify(body) },
      {
        onRequestStart: controller => {
          if (signal.aborted) controller.abort(signal.reason);
          else signal.addEventListener('abort', () => controller.abort(signal.reason));
        },
        onResponseStart: (_controller, statusCode) => (status = statusCode),
        onResponseData: (_controller, chunk) => chunks.push(chunk),
        onResponseEnd: () => resolve({ status, text: Buffer.concat(chunks).toString() }),
        onResponseError: (_controller, error) => reject(error),
      },
    );
  });
