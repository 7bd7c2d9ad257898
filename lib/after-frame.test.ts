import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { afterFrame } from './after-frame';
import { observable } from './observable';

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'performance'] });
  vi.stubGlobal('requestAnimationFrame', (task) => setTimeout(task, 16));
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('news waits for the frame, is told once, and never to a listener that has left', () => {
  const source = observable(0);
  const [staying, leaving] = [vi.fn(), vi.fn()];
  afterFrame(source.subscribe)(staying);
  const leave = afterFrame(source.subscribe)(leaving);
  source.set(1);
  source.set(2);
  leave();
  expect(staying).not.toHaveBeenCalled();
  vi.runAllTimers();
  expect([staying.mock.calls.length, leaving.mock.calls.length]).toEqual([1, 0]);
});

test('slow listeners get a frame each, and one that throws holds up nobody', () => {
  const source = observable(0);
  const told: string[] = [];
  const listen = (name, work) => afterFrame(source.subscribe)(() => (told.push(name), work()));
  listen('slow', () => vi.advanceTimersByTime(10));
  listen('broken', () => expect.unreachable('broken'));
  listen('last', () => {});
  source.set(1);
  vi.advanceTimersByTime(20);
  expect(told).toEqual(['slow']);
  expect(() => vi.runAllTimers()).toThrow('broken');
  vi.runAllTimers();
  expect(told).toEqual(['slow', 'broken', 'last']);
});
