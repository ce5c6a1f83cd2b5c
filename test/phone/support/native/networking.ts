// The native half of React Native's XMLHttpRequest, which Firestore uses.
import { StringDecoder } from 'node:string_decoder';
import { DeviceEventEmitter, Platform } from 'react-native';
import { cancelRequest, sendRequest, type PhoneRequest } from '../network';

const requestsById = new Map<number, PhoneRequest>();

const runRequest = async (requestId: number, request: PhoneRequest) => {
  requestsById.set(requestId, request);
  const emitEvent = (name: string, ...args: unknown[]) => {
    if (!request.isCancelled) DeviceEventEmitter.emit(name, [requestId, ...args]);
  };
  try {
    const { status, headers, body } = await sendRequest(request);
    emitEvent('didReceiveNetworkResponse', status, headers, request.url);
    const decoder = new StringDecoder();
    for await (const chunk of body) {
      emitEvent('didReceiveNetworkIncrementalData', decoder.write(chunk), chunk.length, -1);
    }
    emitEvent('didCompleteNetworkResponse', null);
  } catch (error) {
    emitEvent('didCompleteNetworkResponse', error.message);
  }
};

const sendIosRequest = ({ method, url, headers, data }, onCreated: (requestId: number) => void) => {
  const requestId = requestsById.size + 1;
  onCreated(requestId);
  void runRequest(requestId, { method, url, headers, body: data.string ?? '' });
};

const sendAndroidRequest = (method, url, requestId, headerEntries, data) => {
  const headers = Object.fromEntries(headerEntries);
  void runRequest(requestId, { method, url, headers, body: data.string ?? '' });
};

export const nativeNetworking = {
  sendRequest: Platform.select({ ios: sendIosRequest, android: sendAndroidRequest }),
  abortRequest: (requestId: number) => cancelRequest(requestsById.get(requestId)),
};
