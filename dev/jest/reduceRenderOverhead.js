// React Native's preset makes this a `jest.fn`, which would record each of the scheduler's calls.
performance.now = () => Date.now();

// Jest raises the limit to 100, and React's development build captures a stack for every element.
Error.stackTraceLimit = 10;
