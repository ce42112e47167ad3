import { findUnguardedGlobals } from '../../dev/native/missingGlobals';

it.each([
  ['Buffer.from(x)', 'Buffer'],
  ['x instanceof Buffer', 'Buffer'],
  ['function f() { return new TextDecoder(); }', 'TextDecoder'],
  ['globalThis.crypto.getRandomValues(x)', 'crypto'],
  ['if (x) structuredClone(x)', 'structuredClone'],
  ['if (crypto) f()', 'crypto'],
  ["if (typeof Buffer !== 'undefined') new TextDecoder()", 'TextDecoder'],
  ['try { f = () => Buffer.from(x); } catch {}', 'Buffer'],
  ['try { Buffer.from(x); } finally {}', 'Buffer'],
])('%s relies on %s', (code, name) => {
  expect(findUnguardedGlobals(code)).toMatchObject([{ name, line: 1 }]);
});

it.each([
  "typeof Buffer !== 'undefined' && Buffer.isBuffer(x)",
  "typeof TextDecoder === 'undefined' ? null : new TextDecoder()",
  "var has = typeof Buffer === 'function'; if (has) Buffer.from(x)",
  'if (global.crypto) global.crypto.getRandomValues(x)',
  'try { new TextDecoder(); } catch {}',
  "var Buffer = require('buffer').Buffer; Buffer.from(x)",
  'x.crypto.y({ Buffer: 1 })',
])('%s is safe', code => {
  expect(findUnguardedGlobals(code)).toEqual([]);
});
