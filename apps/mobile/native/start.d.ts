// Metro resolves this module to start.ios.ts or start.android.ts.
export {};
