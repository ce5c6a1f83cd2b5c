// The native half of Expo's `fetch`. The states and events are those of its NativeResponse.swift.
import { cancelRequest, sendRequest, type PhoneRequest, type PhoneResponse } from '../network';

const { SharedObject } = globalThis.expo;

const suspendIfOrphaned = (request: PhoneRequest) => request.isOrphaned && new Promise(() => {});

class NativeResponse extends SharedObject {
  response: PhoneResponse;
  bufferedChunks: Uint8Array[] = [];
  state: 'buffering' | 'streaming' | 'completed' | 'failed' = 'buffering';
  bodyReceived: Promise<void>;

  get status() {
    return this.response.status;
  }

  get _rawHeaders() {
    return Object.entries(this.response.headers);
  }

  async receiveBody(request: PhoneRequest) {
    try {
      for await (const chunk of this.response.body) {
        if (this.state === 'streaming') this.emit('didReceiveResponseData', new Uint8Array(chunk));
        else this.bufferedChunks.push(chunk);
      }
      if (this.state === 'streaming') this.emit('didComplete');
      this.state = 'completed';
    } catch (error) {
      await suspendIfOrphaned(request);
      if (this.state === 'streaming') this.emit('didFailWithError', error.message);
      this.state = 'failed';
    }
    this.emit('readyForJSFinalization');
  }

  drainBuffer() {
    return new Uint8Array(Buffer.concat(this.bufferedChunks.splice(0)));
  }

  async startStreaming() {
    if (this.state === 'completed') return this.drainBuffer();
    if (this.state === 'buffering') {
      this.state = 'streaming';
      this.emit('didReceiveResponseData', this.drainBuffer());
      this.response.onStreamingStart?.();
    }
    return null;
  }

  cancelStreaming() {}

  async arrayBuffer() {
    await this.bodyReceived;
    return this.drainBuffer().buffer;
  }

  async text() {
    await this.bodyReceived;
    return Buffer.from(this.drainBuffer()).toString();
  }
}

class NativeRequest extends SharedObject {
  request?: PhoneRequest;

  constructor(private readonly nativeResponse: NativeResponse) {
    super();
  }

  async start(url: string, { method, headers }, body: Uint8Array | null) {
    this.request = {
      url,
      method,
      headers: Object.fromEntries(headers),
      body: Buffer.from(body ?? []).toString(),
    };
    this.nativeResponse.response = await sendRequest(this.request).finally(() =>
      suspendIfOrphaned(this.request),
    );
    this.nativeResponse.bodyReceived = this.nativeResponse.receiveBody(this.request);
  }

  cancel() {
    if (this.request) cancelRequest(this.request);
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };
