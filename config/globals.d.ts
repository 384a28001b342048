// React Native provides this monotonic clock, but its type definitions omit it.
declare const performance: {now(): number};
