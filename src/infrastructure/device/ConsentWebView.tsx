import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ConsentPageProps } from '../services';
import { CLEAR_WEB_STORAGE_SCRIPT } from './clearWebStorageScript';

/** On iOS, `incognito` already gives each WebView an empty data store. */
const INJECTED_SCRIPT = Platform.select({ android: CLEAR_WEB_STORAGE_SCRIPT });

const getScheme = (url: string): string => url.slice(0, url.indexOf(':')).toLowerCase();

export const ConsentWebView = ({ url, onLoad, onError }: ConsentPageProps): ReactElement => {
  // A server's error page goes on to report that it has loaded.
  const failedUrl = useRef<string>(undefined);
  const fail = (): void => {
    failedUrl.current = url;
    onError();
  };
  const allowedSchemes = ['https', 'about', getScheme(url)];
  return (
    <WebView
      source={{ uri: url }}
      // The next rider on this phone must not inherit a partner's login.
      incognito
      // Android does not guarantee the first injection, so the script also runs after the load.
      injectedJavaScriptBeforeContentLoaded={INJECTED_SCRIPT}
      injectedJavaScript={INJECTED_SCRIPT}
      // Otherwise Android loads `window.open` targets in a WebView that is never attached.
      setSupportMultipleWindows={false}
      // WebView hands whatever is off this list to other apps, so the handler does the refusing.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => allowedSchemes.includes(getScheme(request.url))}
      onLoad={() => failedUrl.current !== url && onLoad()}
      onError={fail}
      // Below 500 the page explains itself: a wrong password, a link that has expired.
      onHttpError={({ nativeEvent }) => nativeEvent.statusCode >= 500 && fail()}
      onContentProcessDidTerminate={fail}
      onRenderProcessGone={fail}
    />
  );
};
