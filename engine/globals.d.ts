// The only host globals that engine code uses. Hermes, WebViews and Node all provide them.
declare function setTimeout(callback: () => void, delayMilliseconds?: number): number;
declare function clearTimeout(handle: number | undefined): void;
