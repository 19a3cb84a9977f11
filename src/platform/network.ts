import type { Unsubscribe } from './subscription';

export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>;
  openSocket(url: string, listeners: SocketListeners): Socket;
}

export interface NetworkState {
  /** A hint only: a connected network may still pass no traffic. */
  isConnected: boolean;
  isWifi: boolean;
}

export interface NetworkStatus {
  getState(): Promise<NetworkState>;
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}
