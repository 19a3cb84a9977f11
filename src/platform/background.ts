export interface PowerStatus {
  isCharging(): Promise<boolean>;
}

export interface BackgroundTask {
  /** Asks the system to call `task` at most once every `intervalMinutes`. */
  schedule(intervalMinutes: number, task: () => Promise<void>): Promise<void>;
}
