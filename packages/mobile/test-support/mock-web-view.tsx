import { Component } from 'react';

/** Replaces react-native-webview. Tests call the handlers in an instance's `props`. */
export class WebView extends Component {
  postMessage = jest.fn();

  sendFromPage(message) {
    this.props.onMessage({ nativeEvent: { data: JSON.stringify(message) } });
  }

  listCommandTypes() {
    return this.postMessage.mock.calls.map(([text]) => JSON.parse(text).type);
  }

  render() {
    return null;
  }
}
