import type { NetworkMonitor } from '../../../src/services/adapters';

export class FakeNetworkMonitor implements NetworkMonitor {
  /** Assigning it directly is a change that the operating system did not announce. */
  isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  async checkConnection(): Promise<boolean> {
    return this.isConnected;
  }

  subscribe(listener: (isConnected: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}
