import { makeAutoObservable } from 'mobx';

/** Whether the API can be reached, from the device's radio and the last request. */
export class Connectivity {
  private isDeviceConnected = true;
  private wasApiReached = true;

  constructor() {
    makeAutoObservable(this);
  }

  get isOnline(): boolean {
    return this.isDeviceConnected && this.wasApiReached;
  }

  setDeviceConnected(isConnected: boolean): void {
    this.isDeviceConnected = isConnected;
    this.wasApiReached = true;
  }

  setApiReached(wasReached: boolean): void {
    this.wasApiReached = wasReached;
  }
}
