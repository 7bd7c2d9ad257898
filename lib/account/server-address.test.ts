import { expect, test } from 'vitest';
import { readServerAddress } from './server-address';

test.each([
  [' Store.Example.com ', 'https://store.example.com'],
  ['https://store.example.com/board?x=1', 'https://store.example.com'],
  ['192.168.0.10:3000/', 'http://192.168.0.10:3000'],
  ['10.example.com', 'https://10.example.com'],
  ['ftp://store.example.com', null],
  ['https://name@store.example.com', null],
  ['', null],
])('%j is %j', (text, address) => expect(readServerAddress(text)).toBe(address));
