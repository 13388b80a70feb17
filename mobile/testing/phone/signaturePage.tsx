import { runInNewContext } from 'node:vm';

import { useEffect, useImperativeHandle } from 'react';

export const SIGNATURE_PNG = 'data:image/png;base64,iVBORw0KGgo=';

let strokes = [];
let view;

/** As from a real web view, a message arrives later, as a string. */
const post = (data) => void setTimeout(() => view?.onMessage({ nativeEvent: { data } }));

/** The functions that react-native-signature-canvas calls in its page. */
const PAGE_FUNCTIONS = {
  getData: () => post(JSON.stringify(strokes)),
  readSignature: () => post(strokes.length ? SIGNATURE_PNG : 'EMPTY'),
  undo() {
    strokes.pop();
    post('UNDO');
  },
  clearSignature() {
    strokes = [];
    post('CLEAR');
  },
};

export const signaturePage = {
  html: () => view.source.html,
  draw(length) {
    post('BEGIN');
    strokes.push({ points: Array.from({ length }, (_, x) => ({ x, y: 0, time: x })) });
    post('END');
  },
  /** What iOS does under memory pressure. The page reports no clearing. */
  kill: () => view.onContentProcessDidTerminate(),
};

/** Stands in for react-native-webview, under the real react-native-signature-canvas. */
export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    injectJavaScript: (script) => runInNewContext(script, { ...PAGE_FUNCTIONS }),
  }));
  useEffect(() => {
    view = props;
    return () => void (view = undefined);
  });
  useEffect(() => {
    strokes = [];
    view.onLoadEnd();
  }, [props.source.html]);
  return null;
}
