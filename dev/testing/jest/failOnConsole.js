/* eslint-env jest */
const { format } = require('node:util');

// The messages are collected, not thrown, because React and Redux would catch the exception.
// A test that expects one replaces the method with jest.spyOn.
const messages = [];

beforeEach(() => {
  for (const level of ['warn', 'error']) {
    console[level] = (...values) => messages.push(`console.${level}: ${format(...values)}`);
  }
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(messages.splice(0).join('\n\n'));
  }
});
