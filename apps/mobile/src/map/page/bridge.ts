import type { MapCommand, MapEvent } from '../protocol';

declare const ReactNativeWebView: { postMessage: (message: string) => void };

export function postEvent(event: MapEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function subscribeToCommands(handleCommand: (command: MapCommand) => void): void {
  window.addEventListener('message', ({ data }: MessageEvent<string>) => {
    handleCommand(JSON.parse(data) as MapCommand);
  });
}
