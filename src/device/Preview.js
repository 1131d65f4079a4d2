import { useMemo } from "react";
import { WebView } from "react-native-webview";

/** A report's HTML, laid out `width` CSS pixels wide and shrunk to fit, with pinch zoom. It runs no script. */
export function Preview({ label, html, width, onFail }) {
  const source = useMemo(
    () => ({ html: html.replace("<head>", `<head><meta name="viewport" content="width=${width}" />`) }),
    [html, width],
  );
  return (
    <WebView
      accessibilityLabel={label}
      source={source}
      javaScriptEnabled={false}
      incognito
      // Android would otherwise enlarge the text by the system's font scale, which printing does not.
      textZoom={100}
      // iOS would take a record number for a phone number. Only its wrapper makes a list of one word.
      dataDetectorTypes={["none"]}
      allowsLinkPreview={false}
      // iOS would put the status bar back as it found it whenever a window, such as the keyboard's, goes away.
      autoManageStatusBarEnabled={false}
      onError={onFail}
      onContentProcessDidTerminate={onFail}
      onRenderProcessGone={onFail}
    />
  );
}
