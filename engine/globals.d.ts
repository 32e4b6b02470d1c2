// The only host globals that engine code uses. Hermes, WebViews and Node all provide them.
declare function setTimeout(callback: () => void, delayMilliseconds?: number): number;
declare function clearTimeout(handle: number | undefined): void;
declare function btoa(binaryText: string): string;
declare function atob(base64: string): string;
