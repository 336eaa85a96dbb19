import { Agent } from 'node:http';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

type Interceptor = (
  sendRequest: () => Promise<AxiosResponse>,
  request: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>;
type Connectivity = { isConnected: boolean; isInternetReachable: boolean | null };

const ONLINE = { isConnected: true, isInternetReachable: true };
const sendHttpRequest = axios.getAdapter('http');
const interceptorsByRoute = new Map<string, Interceptor>();
const pendingResponses = new Set<Promise<AxiosResponse>>();
let sentRoutes: string[] = [];
let isOutage = false;
let connectivity: Connectivity = ONLINE;
let connectivityListener: ((state: Connectivity) => void) | undefined;

export function rejectWithNetworkError(): Promise<never> {
  return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
}

// The global agent keeps sockets alive across test files, and each file's copy of axios adds listeners to them.
axios.defaults.httpAgent = new Agent();

// The app's requests reach the real server through this adapter, which stands in for the phone's connection.
axios.defaults.adapter = (request) => {
  const route = `${request.method.toUpperCase()} ${new URL(request.url).pathname}`;
  sentRoutes.push(route);
  const sendRequest = () =>
    connectivity.isConnected && !isOutage ? sendHttpRequest(request) : rejectWithNetworkError();
  const response = interceptorsByRoute.get(route)?.(sendRequest, request) ?? sendRequest();
  pendingResponses.add(response);
  return response.finally(() => pendingResponses.delete(response));
};

export function resetNetwork() {
  interceptorsByRoute.clear();
  pendingResponses.clear();
  sentRoutes = [];
  isOutage = false;
  connectivity = ONLINE;
  connectivityListener = undefined;
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    connectivityListener = listener;
    listener(connectivity);
    return () => undefined;
  });
}

/** route is a method and path, such as `POST /orders`. Returns a function that removes interceptor. */
export function interceptRequests(route: string, interceptor: Interceptor) {
  interceptorsByRoute.set(route, interceptor);
  return () => interceptorsByRoute.delete(route);
}

/** Returns a function that sends the held requests. */
export function holdRequests(route: string) {
  let releaseRequests: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  interceptRequests(route, (sendRequest) => release.then(sendRequest));
  return releaseRequests;
}

/** The server receives the next request to route, and its response is lost. */
export function loseNextResponse(route: string) {
  const removeInterceptor = interceptRequests(route, (sendRequest) => {
    removeInterceptor();
    return sendRequest().then(rejectWithNetworkError);
  });
}

/** During an outage every request fails, while the phone still reports a connection. */
export function setOutage(isActive: boolean) {
  isOutage = isActive;
}

/** Starts an outage once the server has handled the next request to route. */
export function startOutageAfter(route: string, { isResponseLost = false } = {}) {
  const removeInterceptor = interceptRequests(route, async (sendRequest) => {
    removeInterceptor();
    const response = await sendRequest();
    setOutage(true);
    return isResponseLost ? rejectWithNetworkError() : response;
  });
}

export function setQueryParameters(route: string, parameters: Record<string, string | number>) {
  interceptRequests(route, (sendRequest, request) => {
    const url = new URL(request.url);
    Object.entries(parameters).forEach(([name, value]) => url.searchParams.set(name, String(value)));
    request.url = url.href;
    return sendRequest();
  });
}

export function hasPendingRequests() {
  return pendingResponses.size > 0;
}

export function countRequests(route: string) {
  return sentRoutes.filter((sentRoute) => sentRoute === route).length;
}

export function setConnectivity(state: Connectivity) {
  connectivity = state;
  act(() => connectivityListener?.(state));
}

export function setAirplaneMode(isEnabled: boolean) {
  setConnectivity({ isConnected: !isEnabled, isInternetReachable: !isEnabled });
}
